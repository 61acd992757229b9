import { getErrorCode } from '@steady/domain/api/errors';
import { isSameCursor, type SyncCursor, type SyncOutput } from '@steady/domain/api/records';
import type { SyncRecord } from '@steady/domain/records/record';
import type { CallApi } from '../api/api-client';
import type { Database, Execute } from '../database/database';
import { deferWalCheckpoints } from '../database/wal-checkpoints';
import type { RecordStore } from '../records/record-store';
import type { BatchLimit } from './batch-limit';
import type { CommandQueue } from './command-queue';
import { markRejected, takePendingBatch } from './outbox';
import { createPagePrefetcher } from './page-prefetcher';
import type { ServerClock } from './server-clock';
import { storeResponse } from './store-page';

export interface SyncDependencies {
  database: Database;
  records: RecordStore;
  commands: CommandQueue;
  serverClock: ServerClock;
  callApi: CallApi;
}

async function readCursor(execute: Execute, ownerId: string): Promise<SyncCursor | null> {
  const [cursor = null] = await execute<SyncCursor>(
    'SELECT version, checkpoint FROM sync_cursors WHERE owner_id = ?',
    [ownerId],
  );
  return cursor;
}

/** Pushes an owner's outbox and pulls their records until both are exhausted. Resolves to the cursor. */
export async function syncOwner(
  dependencies: SyncDependencies,
  ownerId: string,
  batchLimit: BatchLimit,
  onPullProgress: (fraction: number) => void,
): Promise<SyncCursor> {
  const { database, records, commands, serverClock, callApi } = dependencies;

  async function fetchPage(cursor: SyncCursor | null, changes: SyncRecord[] = []) {
    const sentAt = serverClock.now();
    const page = await callApi('syncRecords', { ownerId, cursor, changes });
    await serverClock.calibrate(page.serverTime, sentAt);
    return page;
  }

  async function requestPage(cursor: SyncCursor | null, changes: SyncRecord[]) {
    // Alerts and permission reductions go before every page, however long the backlog is.
    await commands.sendCommands(callApi);
    return fetchPage(cursor, changes);
  }

  /** Null if the server refused the whole batch. Halving it finds the change that is at fault. */
  async function pushBatch(cursor: SyncCursor | null, changes: SyncRecord[]) {
    const [firstChange] = changes;
    if (!firstChange) return requestPage(cursor, []);
    try {
      const page = await requestPage(cursor, changes);
      batchLimit.recordSuccess();
      return page;
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'offline' && code !== 'forbidden') batchLimit.recordFailure(changes.length);
      if (code !== 'invalidInput' && code !== 'tooLarge') throw error;
      if (changes.length > 1) return null;
      // This throws if the server refuses the request even without the change.
      await requestPage(cursor, []);
      const reason = code === 'tooLarge' ? code : 'invalid';
      await markRejected(database.execute, ownerId, firstChange, reason);
      return null;
    }
  }

  /** Stores `firstPage` and every page after it. Resolves to the last cursor. */
  async function storePages(firstPage: SyncOutput, sent: SyncRecord[]): Promise<SyncCursor> {
    const fetchNextPage = createPagePrefetcher(fetchPage);
    if (firstPage.cursor.version < firstPage.latestVersion) await deferWalCheckpoints(database);
    let page = firstPage;
    let unsettled = sent;
    while (page.cursor.version < page.latestVersion) {
      onPullProgress(page.cursor.version / page.latestVersion);
      await commands.sendCommands(callApi);
      // The next pages are in flight while this one is written.
      [page] = await Promise.all([
        fetchNextPage(page),
        storeResponse(dependencies, ownerId, page, unsettled),
      ]);
      unsettled = [];
    }
    await storeResponse(dependencies, ownerId, page, unsettled);
    return page.cursor;
  }

  const { ownerIdsToRepair } = records.unreadable;
  if (ownerIdsToRepair.has(ownerId)) {
    await database.execute('UPDATE sync_cursors SET version = 0 WHERE owner_id = ?', [ownerId]);
    ownerIdsToRepair.delete(ownerId);
  }
  // Exclusive access lets both reads reach the SQLite thread together.
  let [cursor, changes] = await database.runExclusive(({ execute }) =>
    Promise.all([
      readCursor(execute, ownerId),
      takePendingBatch(execute, ownerId, batchLimit.get()),
    ]),
  );
  for (;;) {
    const page = await pushBatch(cursor, changes);
    if (page && changes.length === 0 && isSameCursor(page.cursor, cursor)) return page.cursor;
    if (page) cursor = await storePages(page, changes);
    changes = await takePendingBatch(database.execute, ownerId, batchLimit.get());
    if (page && cursor && changes.length === 0) return cursor;
  }
}
