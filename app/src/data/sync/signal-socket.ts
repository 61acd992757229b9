import {
  changeSignalSchema,
  SOCKET_PATH,
  SOCKET_UNAUTHORIZED_CODE,
  type ChangeSignal,
} from '@steady/domain/api/socket';
import type { Network } from '../../device/network/types';
import { computeRetryDelay } from './backoff';

/** Keeps a WebSocket to the server open, and passes on its change signals. */
export function openSignalSocket(
  network: Network,
  token: string,
  onSignal: (signal: ChangeSignal) => void,
) {
  let socket: WebSocket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function close(): void {
    clearTimeout(retryTimer);
    if (!socket) return;
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
    socket = null;
  }

  function reconnect(): void {
    close();
    socket = network.openSocket(network.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    // A close event follows every error.
    socket.onerror = () => undefined;
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      failureCount = 0;
      const signal = changeSignalSchema.safeParse(JSON.parse(data));
      if (signal.success) onSignal(signal.data);
    };
    socket.onclose = ({ code }) => {
      failureCount += 1;
      if (code === SOCKET_UNAUTHORIZED_CODE) onSignal({ topic: 'account' });
      else retryTimer = setTimeout(reconnect, computeRetryDelay(failureCount));
    };
  }

  reconnect();
  return { close, reconnect, isHealthy: () => failureCount === 0 };
}
