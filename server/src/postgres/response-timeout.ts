import type { Socket } from 'node:net';
import type pg from 'pg';

// `statement_timeout` needs a responsive PostgreSQL, and node-postgres's `query_timeout` keeps the
// connection, so a timed-out rollback would return an open transaction to the pool. Closing the
// socket fails the query, rolls the transaction back and removes the connection from the pool.

/** Below the app's 8 s timeout, so a stalled database produces a 503 and not a hang. */
export const RESPONSE_TIMEOUT_MS = 7000;

function getSocket(client: pg.PoolClient): Socket {
  return client.connection.stream as Socket;
}

export function setResponseTimeout(client: pg.PoolClient): void {
  getSocket(client).setTimeout(RESPONSE_TIMEOUT_MS);
}

/** For a connection that is expected to be silent: an idle one, or one that holds a LISTEN. */
export function clearResponseTimeout(client: pg.PoolClient): void {
  getSocket(client).setTimeout(0);
}

/** Closes any connection of `pool` that is in use and has no traffic for `RESPONSE_TIMEOUT_MS`. */
export function enforceResponseTimeout(pool: pg.Pool): void {
  const idleClients = new Set<pg.PoolClient>();
  pool.on('connect', (client) => {
    getSocket(client).on('timeout', () => {
      // After a failover the idle connections are broken too, and each would cost another timeout.
      for (const unresponsiveClient of [client, ...idleClients])
        getSocket(unresponsiveClient).destroy();
    });
  });
  pool.on('acquire', (client) => {
    idleClients.delete(client);
    setResponseTimeout(client);
  });
  pool.on('release', (_error, client) => {
    idleClients.add(client);
    clearResponseTimeout(client);
  });
  pool.on('remove', (client) => idleClients.delete(client));
}
