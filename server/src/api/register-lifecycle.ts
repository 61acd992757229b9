import type { FastifyInstance } from 'fastify';
import { peopleTable } from '../records/tables';
import type { Store } from '../store/store';

const IDLE_CHECK_INTERVAL_MS = 100;

export function registerProbes(app: FastifyInstance, store: Store): void {
  // Concurrent probes share one query, so this public route cannot occupy the pool.
  let pendingQuery: Promise<unknown> | null = null;
  const options = { logLevel: 'warn' } as const;

  app.get('/api/health', options, () => ({}));
  app.get('/api/ready', options, async () => {
    pendingQuery ??= store.find(peopleTable, {}, { limit: 1 }).finally(() => (pendingQuery = null));
    await pendingQuery;
    return {};
  });
}

/** Makes `app.close` wait for requests in flight and for no other connection. */
export function registerConnectionDraining(app: FastifyInstance): void {
  app.addHook('preClose', (done) => {
    // A suspended phone never answers a WebSocket's closing handshake.
    for (const socket of app.websocketServer.clients) socket.terminate();
    // Node closes only the keep-alive connections that are idle when closing starts.
    const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    app.server.once('close', () => clearInterval(timer));
    timer.unref();
    done();
  });
}
