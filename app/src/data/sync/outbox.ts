import {
  MAX_CHANGES_LENGTH,
  MAX_RECORD_LENGTH,
  type RejectionReason,
  type SyncOutput,
} from '@steady/domain/api/records';
import { isRevisionEntity } from '@steady/domain/entities/registry';
import { groupBy } from '@steady/domain/group-by';
import { restampRecord } from '@steady/domain/records/edits';
import { formatRecordKey, type RecordKey, type SyncRecord } from '@steady/domain/records/record';
import type { SqlStatement } from '../../device/databases/types';
import type { Database, Execute } from '../database/database';

// The outbox is the set of records whose `sync_state` is not 'synced'.

type SyncState = 'synced' | 'pending' | RejectionReason;

export interface UnsentRecord extends RecordKey {
  ownerId: string;
  updatedAt: number;
  /** The start of the record's name, title or text, if it has one. */
  caption: string | null;
  syncState: Exclude<SyncState, 'synced'>;
}

/** Skips any record that was edited again after it was read. */
function buildStateUpdate(
  ownerId: string,
  records: SyncRecord[],
  syncState: SyncState,
): SqlStatement {
  const keys = records.map(({ entity, id, updatedAt }) => [entity, id, updatedAt]);
  return [
    `UPDATE records SET sync_state = ? WHERE rowid IN (
       SELECT stored.rowid FROM jsonb_each(?) CROSS JOIN records AS stored
       WHERE stored.owner_id = ? AND stored.entity = value ->> 0 AND stored.id = value ->> 1
         AND stored.updated_at = value ->> 2
     )`,
    [syncState, JSON.stringify(keys), ownerId],
  ];
}

function buildStampUpdate(ownerId: string, record: SyncRecord, stamp: number): SqlStatement {
  const { entity, id, data, sortKey } = restampRecord(record, stamp);
  return [
    `UPDATE records SET updated_at = ?, data = ?, sort_key = ?
     WHERE owner_id = ? AND entity = ? AND id = ? AND updated_at = ?`,
    [stamp, data && JSON.stringify(data), sortKey, ownerId, entity, id, record.updatedAt],
  ];
}

/** Marks every record of `ownerId` as unsent. */
export function buildRequeue(ownerId: string): SqlStatement {
  return ["UPDATE records SET sync_state = 'pending' WHERE owner_id = ?", [ownerId]];
}

export async function markRejected(
  execute: Execute,
  ownerId: string,
  record: SyncRecord,
  reason: RejectionReason,
): Promise<void> {
  await execute(...buildStateUpdate(ownerId, [record], reason));
}

/** The oldest pending records that fit in one request. */
export async function takePendingBatch(
  execute: Execute,
  ownerId: string,
  maxCount: number,
): Promise<SyncRecord[]> {
  const rows = await execute<{ json: string }>(
    // The first condition on sync_state selects the partial index.
    `SELECT json_object('entity', entity, 'id', id, 'data', json(data), 'updatedAt', updated_at,
       'updatedBy', updated_by, 'deviceId', device_id, 'sortKey', sort_key) AS json
     FROM records WHERE owner_id = ? AND sync_state <> 'synced' AND sync_state = 'pending'
       AND (data IS NULL OR json_valid(data))
     ORDER BY updated_at LIMIT ?`,
    [ownerId, maxCount],
  );
  const batch: SyncRecord[] = [];
  let batchLength = 0;
  for (const { json } of rows) {
    const record = JSON.parse(json) as SyncRecord;
    if (json.length > MAX_RECORD_LENGTH) {
      await markRejected(execute, ownerId, record, 'tooLarge');
      continue;
    }
    batchLength += json.length;
    if (batchLength > MAX_CHANGES_LENGTH) break;
    batch.push(record);
  }
  return batch;
}

/** The statements that apply the server's answer to each of `sent`, and the records they restamp. */
export function buildSettlement(
  ownerId: string,
  sent: SyncRecord[],
  { rejected, restamped, deferred, wasRestored }: SyncOutput,
): { statements: SqlStatement[]; restampedRecords: SyncRecord[] } {
  const reasons = new Map(rejected.map((answer) => [formatRecordKey(answer), answer.reason]));
  const stamps = new Map(restamped.map((answer) => [formatRecordKey(answer), answer.updatedAt]));
  const deferredKeys = new Set(deferred.map(formatRecordKey));
  const statements = wasRestored ? [buildRequeue(ownerId)] : [];
  const restampedRecords: SyncRecord[] = [];
  const settledRecords: SyncRecord[] = [];

  for (const record of sent) {
    const key = formatRecordKey(record);
    const stamp = stamps.get(key);
    if (stamp !== undefined) {
      statements.push(buildStampUpdate(ownerId, record, stamp));
      restampedRecords.push(record);
    } else if (!deferredKeys.has(key)) {
      settledRecords.push(record);
    }
  }
  const getState = (record: SyncRecord) => reasons.get(formatRecordKey(record)) ?? 'synced';
  for (const [syncState, records] of groupBy(settledRecords, getState)) {
    statements.push(buildStateUpdate(ownerId, records, syncState));
  }
  return { statements, restampedRecords };
}

export function listUnsentRecords(database: Database): Promise<UnsentRecord[]> {
  return database.execute(
    `SELECT owner_id AS ownerId, entity, id, updated_at AS updatedAt,
       CASE WHEN data IS NULL OR json_valid(data) THEN sync_state ELSE 'invalid' END AS syncState,
       CASE WHEN json_valid(data)
         THEN substr(coalesce(data ->> 'name', data ->> 'title', data ->> 'text'), 1, 60)
       END AS caption
     FROM records WHERE sync_state <> 'synced'`,
  );
}

/** Revisions and visit counts are written automatically, so they are not the user's changes. */
export async function listUnsentChanges(database: Database): Promise<UnsentRecord[]> {
  const unsent = await listUnsentRecords(database);
  return unsent.filter(({ entity }) => !isRevisionEntity(entity) && entity !== 'appUse');
}

/** A newer server may accept what an older one rejected. */
export async function requeueRejectedRecords(database: Database): Promise<void> {
  await database.execute("UPDATE records SET sync_state = 'pending' WHERE sync_state <> 'synced'");
}
