import type { WebSocket } from '@fastify/websocket';
import { SOCKET_PATH, socketHelloSchema, type ChangeSignal } from '@steady/domain/api/socket';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticateToken } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { normalizeClientAddress } from './client-address';
import { closeWithError, deliverSignal, type Connection } from './deliver-signal';
import type { CountRequest } from './request-limiter';

const HELLO_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;
/** On each server. One more closes the oldest, which is the most likely to be stale. */
export const MAX_SOCKETS_PER_ACCOUNT = 20;

/** Pings keep proxies from closing an idle socket, and detect an unreachable peer. */
function startHeartbeat(socket: WebSocket): void {
  let hasAnswered = true;
  socket.on('pong', () => (hasAnswered = true));
  const timer = setInterval(() => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('close', () => clearInterval(timer));
}

/** An attached HTTP response keeps itself and its request in memory for the socket's lifetime. */
function detachResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  if (request.ws) reply.raw.detachSocket(request.socket);
  done();
}

export async function registerSocket(
  app: FastifyInstance,
  context: ServerContext,
  countRequest: CountRequest,
): Promise<void> {
  const connectionsByAccount = new Map<string, Set<Connection>>();

  async function acceptHello(socket: WebSocket, message: Buffer): Promise<void> {
    const { token } = socketHelloSchema.parse(JSON.parse(message.toString()));
    const { accountId, sessionId } = await authenticateToken(token, context);
    await countRequest(accountId);
    if (socket.readyState !== socket.OPEN) return;

    const connection = { socket, accountId, sessionId };
    const connections = connectionsByAccount.get(accountId) ?? new Set<Connection>();
    connectionsByAccount.set(accountId, connections.add(connection));
    socket.on('close', () => {
      connections.delete(connection);
      if (connections.size === 0) connectionsByAccount.delete(accountId);
    });
    for (const excess of [...connections].slice(0, -MAX_SOCKETS_PER_ACCOUNT)) {
      excess.socket.terminate();
    }
    startHeartbeat(socket);
    socket.send(JSON.stringify({ topic: 'account' } satisfies ChangeSignal));
  }

  const onRequest = [(request: FastifyRequest) => countRequest(normalizeClientAddress(request.ip))];
  app.get(SOCKET_PATH, { websocket: true, onRequest, preHandler: detachResponse }, (socket) => {
    // The plugin's own listener also holds the HTTP request and response.
    socket.removeAllListeners('error').on('error', () => socket.terminate());
    const helloTimer = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS).unref();
    socket.once('message', (message: Buffer) => {
      clearTimeout(helloTimer);
      socket.on('message', () => socket.terminate());
      acceptHello(socket, message).catch((error: unknown) => closeWithError(socket, error));
    });
  });

  const unsubscribe = await context.store.subscribe({
    onSignal: (accountId, signal) =>
      deliverSignal(context, connectionsByAccount.get(accountId) ?? [], signal),
    onReconnect() {
      for (const connections of connectionsByAccount.values()) {
        deliverSignal(context, connections, { topic: 'account' });
      }
    },
  });
  app.addHook('onClose', unsubscribe);
}
