import { isRevisionEntity } from '@steady/domain/entities/registry';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { toRead, type Read } from '../queries/read';
import { useWorkspace } from '../session/session-context';
import type { QueuedCommand } from './command-queue';
import { listUnsentRecords, type UnsentRecord } from './outbox';
import type { SyncStatus } from './sync-engine';

export function useSyncStatus(): SyncStatus {
  const { status } = useWorkspace().sync;
  return useSyncExternalStore(status.subscribe, status.get);
}

export function usePullProgress(): number | null {
  const { pullProgress } = useWorkspace().sync;
  return useSyncExternalStore(pullProgress.subscribe, pullProgress.get);
}

/** The user's own changes: revisions and visit counts are written automatically. */
export function useUnsentRecords(): Read<UnsentRecord[]> {
  const { database } = useWorkspace();
  const queryFn = async () =>
    (await listUnsentRecords(database)).filter(
      ({ entity }) => !isRevisionEntity(entity) && entity !== 'appUse',
    );
  return toRead(useQuery({ queryKey: ['outbox'], queryFn }));
}

export function useQueuedCommands(): Read<QueuedCommand[]> {
  return toRead(
    useQuery({ queryKey: ['commands'], queryFn: useWorkspace().commands.listCommands }),
  );
}
