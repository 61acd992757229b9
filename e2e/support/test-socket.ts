import { once } from 'node:events';
import { openSignalSocket } from '@steady/app/data/sync/signal-socket';
import { createNodeNetwork } from '@steady/dev/device/node-network';
import { SOCKET_PATH } from '@steady/domain/api/socket';
import { WebSocket } from 'ws';

/** An open WebSocket that has sent nothing yet. */
export async function openTestSocket({ url }, options) {
  const socket = new WebSocket(url.replace(/^http/, 'ws') + SOCKET_PATH, options);
  const signals = [];
  socket.on('message', (data) => signals.push(JSON.parse(data)));
  // A close event follows every error.
  socket.on('error', () => undefined);
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, signals, closeCode };
}

/** Resolves once the server has accepted the account's token. */
export async function openAccountSocket(server, { token }) {
  const connection = await openTestSocket(server);
  connection.socket.send(JSON.stringify({ token }));
  await once(connection.socket, 'message');
  return connection;
}

/**
 * Resolves, at the first signal, to the growing list of signals on the app's own socket. That one
 * reconnects, and the server closes a socket whose signal fails on a database error.
 */
export function collectSignals({ url }, { token }, onTestFinished) {
  return new Promise((resolve) => {
    const signals = [];
    const socket = openSignalSocket(createNodeNetwork(url), token, (signal) => {
      signals.push(signal);
      resolve(signals);
    });
    onTestFinished(socket.close);
  });
}
