import * as z from 'zod';
import { recordDataSchema, syncRecordSchema, type SyncRecord } from './record';

const { shape } = syncRecordSchema;

export const RECORD_TUPLE_FIELDS = [
  'entity',
  'id',
  'data',
  'updatedAt',
  'updatedBy',
  'deviceId',
  'sortKey',
] as const;

/**
 * A record's values in the order of `RECORD_TUPLE_FIELDS`. `data` is JSON text, so a pull copies it
 * from PostgreSQL to SQLite unparsed. It is validated when it is pushed and whenever it is read.
 */
export const recordTupleSchema = z.tuple([
  shape.entity,
  shape.id,
  z.string().nullable(),
  shape.updatedAt,
  shape.updatedBy,
  shape.deviceId,
  shape.sortKey,
]);
export type RecordTuple = z.infer<typeof recordTupleSchema>;

export function encodeRecordTuple(record: SyncRecord): RecordTuple {
  const { entity, id, data, updatedAt, updatedBy, deviceId, sortKey } = record;
  return [entity, id, data && JSON.stringify(data), updatedAt, updatedBy, deviceId, sortKey];
}

/** Null if the tuple's `data` is not the JSON text of an object. */
export function decodeRecordTuple(tuple: RecordTuple): SyncRecord | null {
  const [entity, id, json, updatedAt, updatedBy, deviceId, sortKey] = tuple;
  try {
    const data = json === null ? null : recordDataSchema.parse(JSON.parse(json));
    return { entity, id, data, updatedAt, updatedBy, deviceId, sortKey };
  } catch {
    return null;
  }
}
