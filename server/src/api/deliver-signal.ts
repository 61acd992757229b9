import type { WebSocket } from '@fastify/websocket';
import { isSessionEndedError } from '@steady/domain/api/errors';
import { SOCKET_UNAUTHORIZED_CODE, type SignalPage } from '@steady/domain/api/socket';
import type { Identity } from '../accounts/session-token';
import { requireLiveSession } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { pullSignalPage } from '../records/pull-page';
import type { ServerSignal, WriteBatch } from '../store/store';

export interface Connection extends Identity {
  socket: WebSocket;
  /** Each delivery waits for this, so signals arrive in commit order. */
  lastDelivery?: Promise<void>;
}

export function closeWithError(socket: WebSocket, error: unknown): void {
  socket.close(isSessionEndedError(error) ? SOCKET_UNAUTHORIZED_CODE : undefined);
}

/** Only the owner's sessions get records. One that pushed them or is not reading gets none. */
function receivesPage({ accountId, sessionId, socket }: Connection, batch: WriteBatch): boolean {
  return (
    accountId === batch.ownerId &&
    sessionId !== batch.sourceSessionId &&
    socket.bufferedAmount === 0
  );
}

/** Sends a signal to one account's `connections`. Its `batch` never leaves the server. */
export function deliverSignal(
  context: ServerContext,
  connections: Iterable<Connection>,
  { batch, ...signal }: ServerSignal,
): void {
  let pagePull: Promise<SignalPage | undefined> | undefined;

  async function sendSignal(connection: Connection): Promise<void> {
    const { socket, lastDelivery } = connection;
    await lastDelivery;
    if (batch && receivesPage(connection, batch)) {
      pagePull ??= pullSignalPage(context.store, batch);
      // An operator can end a session in SQL, which sends no signal.
      const [page] = await Promise.all([pagePull, requireLiveSession(connection, context)]);
      socket.send(JSON.stringify({ ...signal, page }));
      return;
    }
    socket.send(JSON.stringify(signal));
    // The change may be the end of this session.
    if (signal.topic === 'account') await requireLiveSession(connection, context);
  }

  for (const connection of connections) {
    connection.lastDelivery = sendSignal(connection).catch((error: unknown) =>
      closeWithError(connection.socket, error),
    );
  }
}
