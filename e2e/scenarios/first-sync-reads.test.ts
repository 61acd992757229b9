import {
  createQueryClient,
  refreshQueriesOnChange,
  trackEntityRead,
} from '@steady/app/data/queries/query-client';
import { expect, test } from 'vitest';
import { launchOfflinePhone } from '../support/reminder-phone';

/** Starts a read, and announces a page of history before it ends. */
async function readDuringPull() {
  const { workspace, personId } = await launchOfflinePhone('ios');
  const client = createQueryClient();
  refreshQueriesOnChange(client, workspace);
  workspace.sync.pullProgress.set(0.5);
  const queryKey = ['local', personId, 'today'];
  trackEntityRead(queryKey, 'stepCompletion');

  const read = client.fetchQuery({ queryKey, gcTime: Infinity, queryFn: async () => 'agenda' });
  workspace.records.announceChange(personId, [{ entity: 'stepCompletion' }], 'sync');
  return { read, getState: () => client.getQueryState(queryKey) };
}

test('a page of history lets a read that is in flight finish', async () => {
  const { read } = await readDuringPull();
  await expect(read).resolves.toBe('agenda');
});

test('that read is then refreshed', async () => {
  const { getState } = await readDuringPull();
  await expect.poll(getState).toMatchObject({ data: 'agenda', isInvalidated: true });
});
