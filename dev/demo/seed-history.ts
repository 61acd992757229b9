import { MAX_CHANGES_PER_REQUEST } from '@steady/domain/api/records';
import { buildZoneTimeline, getValueAt } from '@steady/domain/schedule/timeline';
import { splitIntoBatches } from '@steady/domain/split-into-batches';
import type { ServerContext } from '@steady/server/context';
import { applyEdits } from '@steady/server/records/apply-edits';
import { createRecordReader } from '@steady/server/records/find-records';
import { getPersonLockKey } from '@steady/server/records/people';
import type { Transaction } from '@steady/server/store/store';
import { generateHistory, type HistoryOptions } from './generate-history';

/** Writes through the server's own write path, in the owner's zone. */
export async function writeHistory(
  transaction: Transaction,
  ownerId: string,
  options: Omit<HistoryOptions, 'zone'>,
): Promise<void> {
  const zoneChanges = await createRecordReader(transaction, ownerId).list('zoneChange');
  const zone = getValueAt(buildZoneTimeline(zoneChanges, 'UTC'), Infinity);
  const { startedAt, setupEdits, dailyEdits } = generateHistory({ ...options, zone });
  const origin = { ownerId, actorId: ownerId, now: options.now };

  await applyEdits(transaction, { ...origin, now: startedAt }, setupEdits);
  for (const batch of splitIntoBatches(dailyEdits, MAX_CHANGES_PER_REQUEST)) {
    await applyEdits(transaction, origin, batch);
  }
}

/** Gives an existing person a generated history. */
export async function seedHistory(
  { store, clock }: Pick<ServerContext, 'store' | 'clock'>,
  ownerId: string,
  options: Pick<HistoryOptions, 'dayCount' | 'seed'>,
): Promise<void> {
  await store.transaction([getPersonLockKey(ownerId)], (transaction) =>
    writeHistory(transaction, ownerId, { ...options, now: clock.now() }),
  );
}
