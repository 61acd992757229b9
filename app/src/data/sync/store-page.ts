import type { RecordPage, SyncOutput } from '@steady/domain/api/records';
import type { SyncRecord } from '@steady/domain/records/record';
import type { SqlStatement } from '../../device/databases/types';
import type { Database } from '../database/database';
import { buildUpsert } from '../records/record-rows';
import type { RecordStore } from '../records/record-store';
import { buildSettlement } from './outbox';

interface PageStorage {
  database: Database;
  records: RecordStore;
}

/** One transaction, so the cursor never gets ahead of the records or of `outboxUpdates`. */
export async function storePage(
  { database, records }: PageStorage,
  ownerId: string,
  { recordGroups, cursor }: RecordPage,
  outboxUpdates: SqlStatement[] = [],
): Promise<void> {
  await database.executeBatch([
    ...outboxUpdates,
    ...recordGroups.map((group) => buildUpsert(ownerId, group, 'synced')),
    ['REPLACE INTO sync_cursors VALUES (?, ?, ?)', [ownerId, cursor.version, cursor.checkpoint]],
  ]);
  records.announcePull(ownerId, recordGroups);
}

/** Stores the page of `response` together with its answer to each of `sent`. */
export async function storeResponse(
  storage: PageStorage,
  ownerId: string,
  response: SyncOutput,
  sent: SyncRecord[],
): Promise<void> {
  const { statements, restampedRecords } = buildSettlement(ownerId, sent, response);
  await storePage(storage, ownerId, response, statements);
  storage.records.announceChange(ownerId, restampedRecords, 'sync');
}
