import * as z from 'zod';
import { ID_PATTERN, MAX_INSTANT } from '../fields';
import { groupBy } from '../group-by';
import { isRecordData, MAX_SORT_KEY_LENGTH, syncRecordSchema, type SyncRecord } from './record';

export const RECORD_GROUP_FIELDS = ['entity', 'updatedBy', 'deviceId'] as const;
export const RECORD_TUPLE_FIELDS = ['id', 'data', 'updatedAt', 'sortKey'] as const;

type RecordTuple = [id: string, data: object | null, updatedAt: number, sortKey: string];

/** The checks of `syncRecordSchema`. A zod tuple would take longer than parsing the JSON. */
function isRecordTuple(value: unknown): value is RecordTuple {
  if (!Array.isArray(value) || value.length !== RECORD_TUPLE_FIELDS.length) return false;
  const [id, data, updatedAt, sortKey] = value as unknown[];
  return (
    typeof id === 'string' &&
    ID_PATTERN.test(id) &&
    isRecordData(data) &&
    typeof updatedAt === 'number' &&
    Number.isInteger(updatedAt) &&
    updatedAt >= 0 &&
    updatedAt <= MAX_INSTANT &&
    typeof sortKey === 'string' &&
    sortKey.length <= MAX_SORT_KEY_LENGTH
  );
}

function isTupleArrayJson(text: string): boolean {
  try {
    const tuples: unknown = JSON.parse(text);
    return Array.isArray(tuples) && tuples.every(isRecordTuple);
  } catch {
    return false;
  }
}

/** Records that share `RECORD_GROUP_FIELDS`. PostgreSQL writes `tuples`, and SQLite reads it. */
export const recordGroupSchema = syncRecordSchema
  .pick({ entity: true, updatedBy: true, deviceId: true })
  .extend({
    tuples: z
      .string()
      .refine(isTupleArrayJson)
      .describe('The JSON text of an array with one [id, data, updatedAt, sortKey] per record'),
  });
export type RecordGroup = z.infer<typeof recordGroupSchema>;

export function encodeRecordGroups(records: SyncRecord[]): RecordGroup[] {
  const groups = groupBy(
    records,
    ({ entity, updatedBy, deviceId }) => `${entity}/${updatedBy}/${deviceId}`,
  );
  return [...groups.values()].map((group) => {
    const [{ entity, updatedBy, deviceId }] = group;
    const tuples = group.map(({ id, data, updatedAt, sortKey }): RecordTuple => [
      id,
      data,
      updatedAt,
      sortKey,
    ]);
    return { entity, updatedBy, deviceId, tuples: JSON.stringify(tuples) };
  });
}

export function decodeRecordGroup(group: RecordGroup): SyncRecord[] {
  const { entity, updatedBy, deviceId } = group;
  const tuples = JSON.parse(group.tuples) as RecordTuple[];
  return tuples.map(([id, data, updatedAt, sortKey]) => ({
    entity,
    id,
    data,
    updatedAt,
    updatedBy,
    deviceId,
    sortKey,
  }));
}
