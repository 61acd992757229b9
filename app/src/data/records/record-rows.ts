import { isRecordData, type RecordKey, type SyncRecord } from '@steady/domain/records/record';
import { encodeRecordGroups, type RecordGroup } from '@steady/domain/records/record-group';
import type { SqlStatement, SqlValue } from '../../device/databases/types';
import type { Execute } from '../database/database';

export type RecordRow = Omit<SyncRecord, 'data'> & { data: string | null; syncState: string };

/** Null if the row's JSON is damaged. */
export function decodeRow(row: RecordRow): SyncRecord | null {
  const { entity, id, updatedAt, updatedBy, deviceId, sortKey } = row;
  try {
    const data: unknown = JSON.parse(row.data ?? 'null');
    return isRecordData(data)
      ? { entity, id, data, updatedAt, updatedBy, deviceId, sortKey }
      : null;
  } catch {
    return null;
  }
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
       SELECT stored.rowid FROM jsonb_each(?) CROSS JOIN records AS stored
       WHERE stored.owner_id = ? AND stored.entity = value ->> 0 AND stored.id = value ->> 1
     )`,
    [JSON.stringify(keys.map(({ entity, id }) => [entity, id])), ownerId],
  );
}

/** Stores each record of `group` unless the stored one is newer. */
export function buildUpsert(
  ownerId: string,
  { entity, updatedBy, deviceId, tuples }: RecordGroup,
  syncState: 'pending' | 'synced',
): SqlStatement {
  return [
    `INSERT INTO records
       (owner_id, sync_state, entity, updated_by, device_id, id, data, updated_at, sort_key)
     SELECT ?, ?, ?, ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3
     FROM jsonb_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       data = excluded.data, updated_at = excluded.updated_at, updated_by = excluded.updated_by,
       device_id = excluded.device_id, sort_key = excluded.sort_key, sync_state = excluded.sync_state
     WHERE (excluded.updated_at, excluded.device_id) >= (updated_at, device_id)`,
    [ownerId, syncState, entity, updatedBy, deviceId, tuples],
  ];
}

export function buildUpserts(
  ownerId: string,
  records: SyncRecord[],
  syncState: 'pending' | 'synced',
): SqlStatement[] {
  return encodeRecordGroups(records).map((group) => buildUpsert(ownerId, group, syncState));
}
