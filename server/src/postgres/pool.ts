import pg from 'pg';
import { enforceResponseTimeout, RESPONSE_TIMEOUT_MS } from './response-timeout';
import { DEFAULT_PARSERS } from './type-parsers';

/** A responsive PostgreSQL cancels the statement first, which keeps the connection. */
const STATEMENT_TIMEOUT_MS = RESPONSE_TIMEOUT_MS - 500;
/** Frees the locks of a server whose host failed during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: DEFAULT_PARSERS,
    connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    ...options,
  });
  // A lost connection also fails its query, and the pool replaces it. Unhandled, it ends the process.
  const ignoreConnectionError = () => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  enforceResponseTimeout(pool);
  return pool;
}
