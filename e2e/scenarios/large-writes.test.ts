import { collectPerson } from '@steady/app/data/export/person-records';
import { createFakeDevice } from '@steady/dev/device/fake-device';
import { buildLogEdit } from '@steady/dev/testing/health-edits';
import { launchTestClient } from '@steady/dev/testing/test-client';
import { createTestClock } from '@steady/dev/testing/test-clock';
import { expect, test } from 'vitest';

const EDITS = Array.from({ length: 4500 }, (_, index) =>
  buildLogEdit(`entry-${index}`, { text: 'Slept well' }),
);

function launchSignedOutClient() {
  return launchTestClient(
    createFakeDevice({ apiUrl: '', clock: createTestClock(), platform: 'ios' }),
  );
}

test('a write of several batches stores nothing if its last edit is invalid', async () => {
  const client = await launchSignedOutClient();
  await expect(client.writeEdits([...EDITS, buildLogEdit('last', { text: 7 })])).rejects.toThrow(
    /text/,
  );
  expect(await client.reader.list('dailyLog')).toEqual([]);
});

test('an export of several pages holds each record once, even with equal sort keys', async () => {
  const client = await launchSignedOutClient();
  await client.writeEdits(EDITS);
  const { records } = await collectPerson(client.workspace, client.personId);
  expect(records.map(({ id }) => id)).toEqual(EDITS.map(({ id }) => id).sort());
});
