import type { SyncOutput } from '@steady/domain/api/records';
import {
  formatRecordKey,
  indexRecords,
  isNewerStamp,
  type SyncRecord,
} from '@steady/domain/records/record';
import type { RecordWrite } from './record-write';
import type { RecordRow } from './tables';

interface ClassifiedChanges extends Pick<SyncOutput, 'restamped' | 'deferred'> {
  writes: RecordWrite[];
}

/**
 * Answers each valid change on its own. One that lost to a later edit appears in no list.
 * `knownVersion` is how far the device had pulled when it sent them.
 */
export function classifyChanges(
  changes: SyncRecord[],
  stored: RecordRow[],
  knownVersion: number,
  newStamps: Map<number, number>,
): ClassifiedChanges {
  const storedByKey = indexRecords(stored);
  const result: ClassifiedChanges = { writes: [], restamped: [], deferred: [] };

  for (const record of changes) {
    const { entity, id } = record;
    const previous = storedByKey.get(formatRecordKey(record));
    const newStamp = newStamps.get(record.updatedAt);

    if (newStamp !== undefined) {
      // Stamping it here instead would let a repeated request overwrite a later edit.
      result.restamped.push({ entity, id, updatedAt: newStamp });
    } else if (!isNewerStamp(record, previous)) {
      continue;
    } else if (previous && previous.version > knownVersion) {
      // A delayed request can hold a stamp that was in the future, and has since been replaced.
      result.deferred.push({ entity, id });
    } else {
      result.writes.push({ record, previous });
    }
  }
  return result;
}
