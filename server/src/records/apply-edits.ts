import { buildRecords, type UncheckedEdit } from '@steady/domain/records/edits';
import { formatRecordKey, indexRecords, type SyncRecord } from '@steady/domain/records/record';
import type { Transaction } from '../store/store';
import { loadWriteState } from './load-write-state';
import type { WriteOrigin } from './record-write';
import { saveRecords } from './save-records';

/** Stamps and saves edits on the server, and returns the records. The caller holds the owner's lock. */
export async function applyEdits(
  transaction: Transaction,
  origin: WriteOrigin,
  edits: readonly UncheckedEdit[],
): Promise<SyncRecord[]> {
  const { owner, links, stored } = await loadWriteState(transaction, origin.ownerId, edits);
  const storedByKey = indexRecords(stored);
  const author = { personId: origin.actorId, deviceId: 'server', now: origin.now };
  const writes = buildRecords(edits, stored, author).map((record) => ({
    record,
    previous: storedByKey.get(formatRecordKey(record)),
  }));
  await saveRecords(transaction, origin, { owner, links }, writes);
  return writes.map(({ record }) => record);
}
