import {
  findRevisionEntity,
  getEntity,
  isRevisionEntity,
  type EntityInput,
  type EntityName,
} from '../entities/registry';
import { computeSortKey } from './range';
import { indexRecords, type SyncRecord } from './record';

/** A write of one record. Null `data` deletes it. Fields that `data` omits keep their value. */
export type RecordEdit =
  | {
      [Name in EntityName]: { entity: Name; id: string; data: EntityInput<Name> & object };
    }[EntityName]
  | { entity: EntityName; id: string; data: null };

/** An edit that is not type-checked, such as one from a request or a file. */
export interface UncheckedEdit {
  entity: EntityName;
  id: string;
  data: unknown;
}

export interface EditAuthor {
  personId: string;
  deviceId: string;
  /** The server's time, or the device's time corrected by its known offset. */
  now: number;
}

/** `RecordOf` adds these to the data, so they come back when a feature spreads a record. */
const ENVELOPE_FIELDS = new Set(['id', 'updatedAt', 'updatedBy']);

function mergeData(edit: UncheckedEdit, storedData: object | null): object | null {
  if (edit.data === null) return null;
  const fields = Object.entries({ ...storedData, ...(edit.data as object) });
  const data = Object.fromEntries(fields.filter(([name]) => !ENVELOPE_FIELDS.has(name)));
  return getEntity(edit.entity).schema.parse(data);
}

function buildRevision(entity: EntityName, record: SyncRecord, before: object | null): SyncRecord {
  const data = { recordId: record.id, at: record.updatedAt, before, after: record.data };
  const id = `${record.id}_${record.updatedAt}_${record.deviceId.slice(0, 8)}`;
  return { ...record, entity, id, data, sortKey: computeSortKey(entity, data) };
}

/**
 * Turns edits into stamped records, plus a revision for each entity that keeps its history.
 * An edit that changes nothing yields no record, so it cannot overwrite another device's edit.
 * Throws a ZodError if any edit is invalid.
 */
export function buildRecords(
  edits: readonly UncheckedEdit[],
  storedRecords: SyncRecord[],
  author: EditAuthor,
): SyncRecord[] {
  const storedByKey = indexRecords(storedRecords);
  const lastEditByKey = indexRecords(edits);

  return [...lastEditByKey].flatMap(([key, edit]) => {
    const stored = storedByKey.get(key);
    const before = stored?.data ?? null;
    const data = mergeData(edit, before);
    if (stored && JSON.stringify(data) === JSON.stringify(before)) return [];

    const record: SyncRecord = {
      entity: edit.entity,
      id: edit.id,
      data,
      updatedAt: Math.max(author.now, (stored?.updatedAt ?? 0) + 1),
      updatedBy: author.personId,
      deviceId: author.deviceId,
      sortKey: computeSortKey(edit.entity, data),
    };
    const revisionEntity = findRevisionEntity(edit.entity);
    return revisionEntity ? [buildRevision(revisionEntity, record, before), record] : [record];
  });
}

/**
 * Replaces a stamp made by a wrong clock. A revision's `at` and a zone change's `from` were read
 * from the same clock, so they move too.
 */
export function restampRecord(record: SyncRecord, updatedAt: number): SyncRecord {
  if (record.data && record.entity === 'zoneChange') {
    return { ...record, updatedAt, data: { ...record.data, from: updatedAt } };
  }
  if (!record.data || !isRevisionEntity(record.entity)) return { ...record, updatedAt };
  const data = { ...record.data, at: updatedAt };
  return { ...record, updatedAt, data, sortKey: computeSortKey(record.entity, data) };
}
