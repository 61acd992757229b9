import type { SyncCursor, SyncOutput } from '@steady/domain/api/records';
import type { SyncRecord } from '@steady/domain/records/record';
import type { CallApi } from '../api/api-client';
import type { Database } from '../database/database';
import { upsertRecords } from '../records/record-rows';
import type { RecordStore } from '../records/record-store';
import type { CommandQueue } from './command-queue';
import { settleBatch, takePendingBatch } from './outbox';
import type { ServerClock } from './server-clock';

export interface SyncDependencies {
  database: Database;
  records: RecordStore;
  commands: CommandQueue;
  serverClock: ServerClock;
  callApi: CallApi;
}

/** Pushes an owner's outbox and pulls their records until both are exhausted. */
export async function syncOwner(
  { database, records, commands, serverClock, callApi }: SyncDependencies,
  ownerId: string,
  onPullProgress: (fraction: number) => void,
): Promise<void> {
  async function requestPage(cursor: SyncCursor | null, changes: SyncRecord[]) {
    // Alerts and permission reductions go before every page, however long the backlog is.
    await commands.sendCommands(callApi);
    const sentAt = serverClock.now();
    const page = await callApi('syncRecords', { ownerId, cursor, changes });
    await serverClock.calibrate(page.serverTime, sentAt);
    return page;
  }

  /** One transaction, so the cursor never gets ahead of the records. */
  async function storePage(page: SyncOutput, sent: SyncRecord[]): Promise<void> {
    const restamped = await database.transaction(async (execute) => {
      if (page.wasRestored) {
        await execute("UPDATE records SET sync_state = 'pending' WHERE owner_id = ?", [ownerId]);
      }
      const restampedRecords = await settleBatch(execute, ownerId, sent, page);
      await upsertRecords(execute, ownerId, page.records, 'synced');
      const { version, checkpoint } = page.cursor;
      await execute('REPLACE INTO sync_cursors VALUES (?, ?, ?)', [ownerId, version, checkpoint]);
      return restampedRecords;
    });
    records.announceChange(ownerId, [...page.records, ...restamped], 'sync');
  }

  let [cursor = null] = await database.execute<SyncCursor>(
    'SELECT version, checkpoint FROM sync_cursors WHERE owner_id = ?',
    [ownerId],
  );
  let changes = await takePendingBatch(database, ownerId);
  do {
    let page = await requestPage(cursor, changes);
    if (
      changes.length === 0 &&
      page.cursor.checkpoint === cursor?.checkpoint &&
      page.cursor.version === cursor.version
    )
      return;

    while (page.cursor.version < page.latestVersion) {
      onPullProgress(page.cursor.version / page.latestVersion);
      // The next page is in flight while this one is written.
      [page] = await Promise.all([requestPage(page.cursor, []), storePage(page, changes)]);
      changes = [];
    }
    await storePage(page, changes);
    cursor = page.cursor;
    changes = await takePendingBatch(database, ownerId);
  } while (changes.length > 0);
}
