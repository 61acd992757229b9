import type { ChangeSignal } from '@steady/domain/api/socket';
import { MINUTE_MS, SECOND_MS } from '@steady/domain/time/clock';
import type { Device } from '../../device/device';
import { watchProfiles } from '../profiles/sync-profiles';
import { watchCredentialReceipt } from '../session/credential-receipt';
import type { Workspace } from '../session/workspace';
import { computeRetryDelay } from './backoff';
import { openSignalSocket } from './signal-socket';

const POLL_INTERVAL_WITH_SOCKET_MS = 5 * MINUTE_MS;
const POLL_INTERVAL_WITHOUT_SOCKET_MS = 15 * SECOND_MS;

/** Decides when to sync: on an edit, a signal, a resume, a retry or a poll. Returns the stop function. */
export function startLiveSync(
  workspace: Workspace,
  token: string,
  { network, system }: Device,
): () => void {
  const { signals } = workspace;
  const socket = openSignalSocket(network, token, signals.emit);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRun: Promise<unknown> | null = null;
  let failureCount = 0;
  let isStopped = false;

  function requestSync(): void {
    const run = workspace.sync.syncNow();
    if (run === lastRun) return;
    lastRun = run;
    void run.then((status) => {
      clearTimeout(timer);
      if (isStopped || status === 'sessionExpired') return;
      failureCount = status === 'synced' ? 0 : failureCount + 1;
      if (failureCount > 0) timer = setTimeout(requestSync, computeRetryDelay(failureCount));
    });
  }

  async function handleSignal(signal: ChangeSignal): Promise<void> {
    if (signal.topic === 'records') {
      const { ownerId, checkpoint, page } = signal;
      if (!workspace.listOwnerIds().includes(ownerId)) return;
      if (page) workspace.sync.applySignalPage(ownerId, page);
      if (checkpoint && (await workspace.sync.isAtCheckpoint(ownerId, checkpoint))) return;
    }
    if (!isStopped) requestSync();
  }

  function refreshAll(): void {
    signals.emit({ topic: 'account' });
  }

  /** A suspended app's socket can be disconnected with no close event. */
  function reconnect(): void {
    failureCount = 0;
    socket.reconnect();
    refreshAll();
  }

  const pollTimers = [
    setInterval(refreshAll, POLL_INTERVAL_WITH_SOCKET_MS),
    setInterval(() => {
      if (!socket.isHealthy()) refreshAll();
    }, POLL_INTERVAL_WITHOUT_SOCKET_MS),
  ];
  const unsubscribers = [
    signals.subscribe((signal) => void handleSignal(signal)),
    workspace.records.subscribe(({ source }) => {
      if (source === 'edit') requestSync();
    }),
    workspace.records.unreadable.subscribe(requestSync),
    workspace.commands.subscribe((event) => {
      if (event === 'queued') requestSync();
    }),
    watchProfiles(workspace),
    watchCredentialReceipt(workspace),
    network.onReconnect(reconnect),
    system.onResume(reconnect),
  ];
  requestSync();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const pollTimer of pollTimers) clearInterval(pollTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
    socket.close();
  };
}
