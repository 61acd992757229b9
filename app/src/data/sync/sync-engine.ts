import { getErrorCode } from '@steady/domain/api/errors';
import { isSameCursor, type SyncCursor } from '@steady/domain/api/records';
import type { SignalPage } from '@steady/domain/api/socket';
import { StorageError } from '../database/database';
import { resumeWalCheckpoints } from '../database/wal-checkpoints';
import { createEmitter, createObservable } from '../observable';
import { createBatchLimit } from './batch-limit';
import { storePage } from './store-page';
import { syncOwner, type SyncDependencies } from './sync-owner';

/** The result of the latest attempt. It does not flicker while the next one runs. */
export type SyncStatus =
  | 'starting'
  | 'synced'
  | 'offline'
  | 'failed'
  | 'storageFailed'
  | 'sessionExpired'
  | 'accountDeleted';

interface SyncEngineOptions extends SyncDependencies {
  listOwnerIds: () => string[];
  /** Runs after the records, and blocks neither them nor an alert. */
  syncImages: (ownerIds: string[]) => Promise<void>;
}

function getFailureStatus(error: unknown): SyncStatus {
  if (error instanceof StorageError) return 'storageFailed';
  const code = getErrorCode(error);
  if (code === 'accountDeleted') return code;
  if (code === 'unauthorized') return 'sessionExpired';
  return code === 'offline' || code === 'timeout' ? 'offline' : 'failed';
}

export function createSyncEngine(options: SyncEngineOptions) {
  const status = createObservable<SyncStatus>('starting');
  /** From 0 to 1 while history arrives in several pages; otherwise null. */
  const pullProgress = createObservable<number | null>(null);
  const runEnds = createEmitter<SyncStatus>();
  const batchLimit = createBatchLimit();
  /** The stored cursor of each owner whose latest sync succeeded. */
  const cursorsByOwner = new Map<string, SyncCursor>();
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<SyncStatus> | null = null;

  function startImageSync(): void {
    // The next run retries whatever transfer fails.
    options.syncImages(options.listOwnerIds()).catch(() => undefined);
  }

  function endHistoryPull(): void {
    pullProgress.set(null);
    // If this fails, SQLite runs the checkpoint after a later commit.
    resumeWalCheckpoints(options.database).catch(() => undefined);
  }

  async function syncAllOwners(): Promise<SyncStatus> {
    cursorsByOwner.clear();
    await options.commands.sendCommands(options.callApi);
    let result: SyncStatus = 'synced';
    for (const ownerId of options.listOwnerIds()) {
      try {
        const cursor = await syncOwner(options, ownerId, batchLimit, pullProgress.set);
        cursorsByOwner.set(ownerId, cursor);
      } catch (error) {
        // One owner's failure must not block the others. An ended guardianship is no failure.
        if (getFailureStatus(error) !== 'failed') throw error;
        if (getErrorCode(error) !== 'forbidden') result = 'failed';
      }
    }
    startImageSync();
    return result;
  }

  /** Resolves after a run that starts no earlier than this call. Calls made meanwhile share it. */
  function syncNow(): Promise<SyncStatus> {
    queuedRun ??= lastRun.then(async () => {
      queuedRun = null;
      const result = await syncAllOwners().catch(getFailureStatus);
      if (pullProgress.get() !== null) endHistoryPull();
      status.set(result);
      runEnds.emit(result);
      return result;
    });
    lastRun = queuedRun;
    return queuedRun;
  }

  async function storeSignalPage(ownerId: string, page: SignalPage): Promise<void> {
    // Unsent edits must go first, or the server could not detect a dose that was marked twice.
    if (queuedRun || !isSameCursor(page.previousCursor, cursorsByOwner.get(ownerId) ?? null))
      return;
    await storePage(options, ownerId, page);
    cursorsByOwner.set(ownerId, page.cursor);
    startImageSync();
  }

  /** Stores `page` after the current run if it is all that is missing. See `isAtCheckpoint`. */
  function applySignalPage(ownerId: string, page: SignalPage): void {
    lastRun = lastRun.then(() => storeSignalPage(ownerId, page)).catch(() => undefined);
  }

  /** Waits for the current run, because the signal of a push can arrive before its response. */
  async function isAtCheckpoint(ownerId: string, checkpoint: string): Promise<boolean> {
    await lastRun;
    return cursorsByOwner.get(ownerId)?.checkpoint === checkpoint;
  }

  return {
    status,
    pullProgress,
    syncNow,
    applySignalPage,
    isAtCheckpoint,
    onRunEnd: runEnds.subscribe,
  };
}
