import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import type { Store, Transaction } from '../store/store';
import { createPool } from './pool';
import { createQueries, type OpenSchema } from './queries';
import { listenForSignals, SIGNAL_CHANNEL, type SignalPayload } from './signals';

function createTransaction(database: Kysely<OpenSchema>): Transaction {
  return {
    ...createQueries(database),

    async notify(accountIds, signal) {
      const payloads = accountIds.map((accountId) =>
        JSON.stringify({ accountId, signal } satisfies SignalPayload),
      );
      await sql`
        select pg_notify(${SIGNAL_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload
      `.execute(database);
    },

    async enqueue({ name, payload, delayMs = 0, key = null }) {
      await sql`
        select from graphile_worker.add_job(
          ${name},
          ${JSON.stringify(payload)}::json,
          run_at => now() + ${delayMs} * interval '1 millisecond',
          job_key => ${key},
          job_key_mode => 'preserve_run_at'
        )
      `.execute(database);
    },
  };
}

export function createPostgresStore(databaseUrl: string): Store {
  const database = new Kysely<OpenSchema>({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  return {
    ...createQueries(database),

    transaction: (lockKeys, work) =>
      database
        .transaction()
        // At REPEATABLE READ the snapshot predates the lock, so it misses the last holder's writes.
        .setIsolationLevel('read committed')
        .execute(async (transaction) => {
          // One global order rules out deadlocks.
          for (const lockKey of lockKeys.toSorted()) {
            await sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`.execute(
              transaction,
            );
          }
          return work(createTransaction(transaction));
        }),

    subscribe: (listener) => listenForSignals(databaseUrl, listener),
    close: () => database.destroy(),
  };
}
