import pg from 'pg';

/** Below the client's 8 s timeout, so a stalled database produces a 5xx and not a hang. */
const QUERY_TIMEOUT_MS = 7000;

export function createPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  const types = new pg.TypeOverrides();
  // Every bigint column holds an instant or a counter, both far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    ...options,
  });
  // A lost connection also fails its query, and the pool replaces it. Unhandled, it ends the process.
  const ignoreConnectionError = () => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}
