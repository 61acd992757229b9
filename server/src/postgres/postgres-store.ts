import type { Store, Transaction } from '../store/store';
import { findByKeys } from './find-by-keys';
import { createPool } from './pool';
import { createQueries } from './queries';
import { listenForSignals, SIGNAL_CHANNEL, type SignalPayload } from './signals';
import { withConnection, type RunStatement } from './statements';

function createTransaction(run: RunStatement): Transaction {
  return {
    ...createQueries(run),

    findByKeys: (table, keys) => findByKeys(run, table, keys),

    async notify(accountIds, signal) {
      const payloads = accountIds.map((accountId) =>
        JSON.stringify({ accountId, signal } satisfies SignalPayload),
      );
      await run({
        text: 'select pg_notify($1, payload) from unnest($2::text[]) as payload',
        values: [SIGNAL_CHANNEL, payloads],
      });
    },

    async enqueue({ name, payload, delayMs = 0, key = null }) {
      await run({
        text: `select from graphile_worker.add_job(
          $1,
          $2::json,
          run_at => now() + $3 * interval '1 millisecond',
          job_key => $4,
          job_key_mode => 'preserve_run_at'
        )`,
        values: [name, JSON.stringify(payload), delayMs, key],
      });
    },
  };
}

async function runTransaction<Result>(
  run: RunStatement,
  lockKeys: readonly string[],
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const statementResults: Promise<unknown>[] = [];
  let hasEnded = false;

  // One branch of a `Promise.all` can outlive the transaction, whose connection is then reused.
  const runInTransaction: RunStatement = (statement) => {
    if (hasEnded) return Promise.reject(new Error('The transaction has ended'));
    const statementResult = run(statement);
    statementResults.push(statementResult);
    return statementResult;
  };

  try {
    await Promise.all([
      // At REPEATABLE READ the snapshot predates the lock, so it misses the last holder's writes.
      run({ text: 'begin isolation level read committed' }),
      // One global order rules out deadlocks.
      ...lockKeys
        .toSorted()
        .map((lockKey) =>
          run({ text: 'select pg_advisory_xact_lock(hashtextextended($1, 0))', values: [lockKey] }),
        ),
    ]);
    const result = await work(createTransaction(runInTransaction));
    hasEnded = true;
    // After a failed statement that `work` caught, COMMIT would roll back with no error.
    await Promise.all(statementResults);
    await run({ text: 'commit' });
    return result;
  } catch (error) {
    hasEnded = true;
    await run({ text: 'rollback' });
    throw error;
  }
}

export function createPostgresStore(databaseUrl: string): Store {
  // Idle connections stay open: a new one must load the catalog of every partition again.
  const pool = createPool(databaseUrl, { pipeline: true, idleTimeoutMillis: 0 });
  return {
    ...createQueries((statement) => withConnection(pool, (run) => run(statement))),
    transaction: (lockKeys, work) =>
      withConnection(pool, (run) => runTransaction(run, lockKeys, work)),
    subscribe: (listener) => listenForSignals(databaseUrl, listener),
    close: () => pool.end(),
  };
}
