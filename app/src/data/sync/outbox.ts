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
import type { Database, Execute } from '../database/database';
import { selectRecords } from '../records/record-rows';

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
export async function setSyncStates(
  execute: Execute,
  ownerId: string,
  states: [SyncRecord, SyncState][],
) {
  for (const [syncState, group] of groupBy(states, ([, state]) => state)) {
    const keys = group.map(([{ entity, id, updatedAt }]) => [entity, id, updatedAt]);
    await execute(
      `UPDATE records SET sync_state = ? WHERE rowid IN (
         SELECT stored.rowid FROM json_each(?) CROSS JOIN records AS stored
         WHERE stored.owner_id = ? AND stored.entity = value ->> 0 AND stored.id = value ->> 1
           AND stored.updated_at = value ->> 2
       )`,
      [syncState, JSON.stringify(keys), ownerId],
    );
  }
}

/** The oldest pending records that fit in one request. */
export async function takePendingBatch(
  database: Database,
  ownerId: string,
  maxCount: number,
): Promise<SyncRecord[]> {
  const pending = await selectRecords(
    database.execute,
    // The first condition on sync_state selects the partial index.
    `WHERE owner_id = ? AND sync_state <> 'synced' AND sync_state = 'pending'
       AND (data IS NULL OR json_valid(data))
     ORDER BY updated_at LIMIT ?`,
    [ownerId, maxCount],
  );
  const batch: SyncRecord[] = [];
  let batchLength = 0;
  for (const record of pending) {
    const { length } = JSON.stringify(record);
    if (length > MAX_RECORD_LENGTH) {
      await setSyncStates(database.execute, ownerId, [[record, 'tooLarge']]);
      continue;
    }
    batchLength += length;
    if (batchLength > MAX_CHANGES_LENGTH) break;
    batch.push(record);
  }
  return batch;
}

/** Applies the server's answer to each sent record. Returns those that were given a new stamp. */
export async function settleBatch(
  execute: Execute,
  ownerId: string,
  sent: SyncRecord[],
  { rejected, restamped, deferred }: SyncOutput,
): Promise<SyncRecord[]> {
  const reasons = new Map(rejected.map((answer) => [formatRecordKey(answer), answer.reason]));
  const stamps = new Map(restamped.map((answer) => [formatRecordKey(answer), answer.updatedAt]));
  const deferredKeys = new Set(deferred.map(formatRecordKey));
  const states: [SyncRecord, SyncState][] = [];
  const restampedRecords: SyncRecord[] = [];

  for (const record of sent) {
    if (deferredKeys.has(formatRecordKey(record))) continue;
    const stamp = stamps.get(formatRecordKey(record));
    if (stamp === undefined) {
      states.push([record, reasons.get(formatRecordKey(record)) ?? 'synced']);
      continue;
    }
    const { data, sortKey } = restampRecord(record, stamp);
    await execute(
      `UPDATE records SET updated_at = ?, data = ?, sort_key = ?
       WHERE owner_id = ? AND entity = ? AND id = ? AND updated_at = ?`,
      [
        stamp,
        data && JSON.stringify(data),
        sortKey,
        ownerId,
        record.entity,
        record.id,
        record.updatedAt,
      ],
    );
    restampedRecords.push(record);
  }
  await setSyncStates(execute, ownerId, states);
  return restampedRecords;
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
