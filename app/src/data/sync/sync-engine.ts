import { getErrorCode } from '@steady/domain/api/errors';
import { StorageError } from '../database/database';
import { createEmitter, createObservable } from '../observable';
import { createBatchLimit } from './batch-limit';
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
  const checkpointsByOwner = new Map<string, string>();
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<SyncStatus> | null = null;

  async function syncAllOwners(): Promise<SyncStatus> {
    await options.commands.sendCommands(options.callApi);
    let result: SyncStatus = 'synced';
    for (const ownerId of options.listOwnerIds()) {
      try {
        const { checkpoint } = await syncOwner(options, ownerId, batchLimit, pullProgress.set);
        checkpointsByOwner.set(ownerId, checkpoint);
      } catch (error) {
        // One owner's failure must not block the others. An ended guardianship is no failure.
        if (getFailureStatus(error) !== 'failed') throw error;
        if (getErrorCode(error) !== 'forbidden') result = 'failed';
      }
    }
    // The next run retries whatever transfer fails.
    options.syncImages(options.listOwnerIds()).catch(() => undefined);
    return result;
  }

  /** Resolves after a run that starts no earlier than this call. Calls made meanwhile share it. */
  function syncNow(): Promise<SyncStatus> {
    queuedRun ??= lastRun.then(async () => {
      queuedRun = null;
      const result = await syncAllOwners().catch(getFailureStatus);
      pullProgress.set(null);
      status.set(result);
      runEnds.emit(result);
      return result;
    });
    lastRun = queuedRun;
    return queuedRun;
  }

  /** Waits for the current run, because the signal of a push can arrive before its response. */
  async function isAtCheckpoint(ownerId: string, checkpoint: string): Promise<boolean> {
    await lastRun;
    return checkpointsByOwner.get(ownerId) === checkpoint;
  }

  return { status, pullProgress, syncNow, isAtCheckpoint, onRunEnd: runEnds.subscribe };
}
