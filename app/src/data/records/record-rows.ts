import type { RecordKey, SyncRecord } from '@steady/domain/records/record';
import {
  decodeRecordTuple,
  encodeRecordTuple,
  type RecordTuple,
} from '@steady/domain/records/record-tuple';
import type { SqlValue } from '../../device/databases/types';
import type { Execute } from '../database/database';

export type RecordRow = Omit<SyncRecord, 'data'> & { data: string | null; syncState: string };

/** Null if the row's JSON is damaged. */
export function decodeRow(row: RecordRow): SyncRecord | null {
  const { entity, id, data, updatedAt, updatedBy, deviceId, sortKey } = row;
  return decodeRecordTuple([entity, id, data, updatedAt, updatedBy, deviceId, sortKey]);
}

export function selectRows(
  execute: Execute,
  clauses: string,
  parameters: SqlValue[],
): Promise<RecordRow[]> {
  return execute<RecordRow>(
    `SELECT entity, id, data, updated_at AS updatedAt, updated_by AS updatedBy,
       device_id AS deviceId, sort_key AS sortKey, sync_state AS syncState
     FROM records ${clauses}`,
    parameters,
  );
}

/** A row whose JSON is damaged is skipped and left in place, so it hides no other row. */
export async function selectRecords(
  execute: Execute,
  clauses: string,
  parameters: SqlValue[],
): Promise<SyncRecord[]> {
  const rows = await selectRows(execute, clauses, parameters);
  return rows.flatMap((row) => decodeRow(row) ?? []);
}

export function selectRowsByKey(
  execute: Execute,
  ownerId: string,
  keys: readonly RecordKey[],
): Promise<RecordRow[]> {
  return selectRows(
    execute,
    // CROSS JOIN fixes the join order: one primary-key lookup for each key.
    `WHERE rowid IN (
       SELECT stored.rowid FROM json_each(?) CROSS JOIN records AS stored
       WHERE stored.owner_id = ? AND stored.entity = value ->> 0 AND stored.id = value ->> 1
     )`,
    [JSON.stringify(keys.map(({ entity, id }) => [entity, id])), ownerId],
  );
}

/** Stores each record unless the stored one is newer. One statement: each call has a high fixed cost. */
export async function upsertTuples(
  execute: Execute,
  ownerId: string,
  tuples: RecordTuple[],
  syncState: 'pending' | 'synced',
): Promise<void> {
  if (tuples.length === 0) return;
  await execute(
    `INSERT INTO records
       (owner_id, entity, id, data, updated_at, updated_by, device_id, sort_key, sync_state)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, ?
     FROM jsonb_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       data = excluded.data, updated_at = excluded.updated_at, updated_by = excluded.updated_by,
       device_id = excluded.device_id, sort_key = excluded.sort_key, sync_state = excluded.sync_state
     WHERE (excluded.updated_at, excluded.device_id) >= (updated_at, device_id)`,
    [ownerId, syncState, JSON.stringify(tuples)],
  );
}

export function upsertRecords(
  execute: Execute,
  ownerId: string,
  records: SyncRecord[],
  syncState: 'pending' | 'synced',
): Promise<void> {
  return upsertTuples(execute, ownerId, records.map(encodeRecordTuple), syncState);
}
