import {
  MAX_RECORD_LENGTH,
  type RejectionReason,
  type SyncOutput,
} from '@steady/domain/api/records';
import { getEntity, isEntityName } from '@steady/domain/entities/registry';
import { computeSortKey } from '@steady/domain/records/range';
import { indexRecords, isNewerStamp, type SyncRecord } from '@steady/domain/records/record';
import { SECOND_MS } from '@steady/domain/time/clock';
import type { RecordWrite } from './record-write';

/** Above the error of a device's clock offset, which one request's timeout bounds. */
const FUTURE_STAMP_TOLERANCE_MS = 10 * SECOND_MS;

export interface ClassifiedChanges extends Pick<SyncOutput, 'rejected' | 'restamped'> {
  writes: RecordWrite[];
}

function validateChange(change: SyncRecord): SyncRecord | RejectionReason {
  if (!isEntityName(change.entity)) return 'unknownEntity';
  if (!change.data) return { ...change, sortKey: computeSortKey(change.entity, null) };
  if (JSON.stringify(change.data).length > MAX_RECORD_LENGTH) return 'tooLarge';
  const { success, data } = getEntity(change.entity).schema.safeParse(change.data);
  return success ? { ...change, data, sortKey: computeSortKey(change.entity, data) } : 'invalid';
}

/** Answers each pushed change on its own. One that lost to a later edit appears in no list. */
export function classifyChanges(
  changes: SyncRecord[],
  stored: SyncRecord[],
  now: number,
): ClassifiedChanges {
  const storedByKey = indexRecords(stored);
  const result: ClassifiedChanges = { writes: [], rejected: [], restamped: [] };

  for (const [key, change] of indexRecords(changes)) {
    const { entity, id } = change;
    const record = validateChange(change);
    const previous = storedByKey.get(key);
    const nextStamp = Math.max(now, (previous?.updatedAt ?? 0) + 1);

    if (typeof record === 'string') {
      result.rejected.push({ entity, id, reason: record });
    } else if (record.updatedAt > nextStamp + FUTURE_STAMP_TOLERANCE_MS) {
      // Stamping it here instead would let a repeated request overwrite a later edit.
      result.restamped.push({ entity, id, updatedAt: nextStamp });
    } else if (isNewerStamp(record, previous)) {
      result.writes.push({ record, previous });
    }
  }
  return result;
}
