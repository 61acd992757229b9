import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import pg from 'pg';
import { migrations } from '../migrations';

const CONNECTION_TIMEOUT_MS = 5000;

function toKyselyMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Applies pending migrations. A lock serializes servers that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const kyselyMigrations = Object.fromEntries(
    Object.entries(migrations).map(([name, statements]) => [name, toKyselyMigration(statements)]),
  );
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(kyselyMigrations) },
  });

  try {
    await database.transaction().execute(async (lockHolder) => {
      await sql`select pg_advisory_xact_lock(hashtextextended('migrations', 0))`.execute(
        lockHolder,
      );
      await runMigrations({
        connectionString: databaseUrl,
        logger: new Logger(() => () => undefined),
      });
      const { error } = await migrator.migrateToLatest();
      if (error instanceof Error) throw error;
    });
  } finally {
    await database.destroy();
  }
}
