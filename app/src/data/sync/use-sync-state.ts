import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { toRead, type Read } from '../queries/read';
import type { UnreadableRecord } from '../records/unreadable-records';
import { useWorkspace } from '../session/session-context';
import type { QueuedCommand } from './command-queue';
import { listUnsentChanges, type UnsentRecord } from './outbox';
import type { SyncStatus } from './sync-engine';

export function useSyncStatus(): SyncStatus {
  const { status } = useWorkspace().sync;
  return useSyncExternalStore(status.subscribe, status.get);
}

export function usePullProgress(): number | null {
  const { pullProgress } = useWorkspace().sync;
  return useSyncExternalStore(pullProgress.subscribe, pullProgress.get);
}

export function useUnsentRecords(): Read<UnsentRecord[]> {
  const workspace = useWorkspace();
  return toRead(
    useQuery({ queryKey: ['outbox'], queryFn: () => listUnsentChanges(workspace.database) }),
  );
}

export function useUnreadableRecords(): UnreadableRecord[] {
  const queryFn = useWorkspace().records.unreadable.listRecords;
  return useQuery({ queryKey: ['outbox', 'unreadable'], queryFn }).data ?? [];
}

/** Everything that signing out would lose: changes, queued commands and photos. */
export function useUnsentCount(): Read<number> {
  const workspace = useWorkspace();
  const queryFn = async () =>
    (await listUnsentChanges(workspace.database)).length +
    (await workspace.commands.listCommands()).filter(({ errorCode }) => !errorCode).length +
    (await workspace.images.countUnsentImages());
  return toRead(useQuery({ queryKey: ['outbox', 'count'], queryFn }));
}

export function useQueuedCommands(): Read<QueuedCommand[]> {
  return toRead(
    useQuery({ queryKey: ['commands'], queryFn: useWorkspace().commands.listCommands }),
  );
}
