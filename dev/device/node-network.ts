import { runInThisContext } from 'node:vm';
import { createEmitter } from '@steady/app/data/observable';
import { WebSocket as NodeWebSocket } from 'ws';

/** Jest's phone presets replace the global `fetch`; the main context still has Node's. */
const nodeFetch = runInThisContext('fetch') as typeof fetch;

/** Real HTTP and WebSockets, with an airplane-mode switch. */
export function createNodeNetwork(apiUrl: string) {
  const reconnects = createEmitter();
  const sockets = new Set<NodeWebSocket>();
  let isOffline = false;

  return {
    apiUrl,
    onReconnect: reconnects.subscribe,
    fetch: (url: string, init: RequestInit) =>
      isOffline ? Promise.reject(new TypeError('Network request failed')) : nodeFetch(url, init),
    openSocket(url: string) {
      const socket = new NodeWebSocket(url);
      sockets.add(socket);
      if (isOffline) socket.terminate();
      return socket as unknown as WebSocket;
    },
    setOffline(value: boolean): void {
      isOffline = value;
      if (isOffline) for (const socket of sockets) socket.terminate();
      else reconnects.emit();
    },
  };
}
