import '../load-env-file';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { migrateDatabase } from '@steady/server/postgres/migrate';
import { createPostgresBackend, type Backend } from '@steady/server/startup';
import pg from 'pg';
import { createMemoryBackend } from '../memory/memory-backend';

const { DATABASE_URL = '' } = process.env;
export const HAS_POSTGRES = DATABASE_URL !== '';
const DRAIN_POLL_INTERVAL_MS = 15;
const NAME_PREFIX = 'steady_test_';
/** Every table but the lists of applied migrations. */
const LIST_TABLES_SQL = `
  select oid::regclass::text as name from pg_class
  where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'graphile_worker')
    and relname not like '%migration%'`;

type ScratchDatabase = Awaited<ReturnType<typeof createScratchDatabase>>;

/** Migrated, empty and not in use. To create and migrate one costs more than most tests do. */
const idleDatabases: ScratchDatabase[] = [];

export interface TestBackend extends Backend {
  /** Null on the in-memory store. */
  databaseUrl: string | null;
  /** Resolves once no job is due or running. */
  drainJobs: () => Promise<void>;
  close: () => Promise<void>;
}

async function withClient<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export function queryDatabase<Row extends object>(
  databaseUrl: string,
  sql: string,
): Promise<Row[]> {
  return withClient(databaseUrl, async (client) => (await client.query<Row>(sql)).rows);
}

async function dropDatabase(name: string): Promise<void> {
  await queryDatabase(DATABASE_URL, `drop database ${name} with (force)`);
}

/** An empty database beside the one that DATABASE_URL names, which is itself left untouched. */
export async function createScratchDatabase() {
  const name = `${NAME_PREFIX}${process.env.TEST_RUN_ID ?? ''}${randomUUID().replaceAll('-', '')}`;
  await queryDatabase(DATABASE_URL, `create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return { databaseUrl: url.href, dropDatabase: () => dropDatabase(name) };
}

export async function dropRunDatabases(runId: string): Promise<void> {
  const sql = `select datname from pg_database where starts_with(datname, '${NAME_PREFIX}${runId}')`;
  const rows = await queryDatabase<{ datname: string }>(DATABASE_URL, sql);
  for (const { datname } of rows) await dropDatabase(datname);
}

async function createMigratedDatabase(): Promise<ScratchDatabase> {
  const database = await createScratchDatabase();
  await migrateDatabase(database.databaseUrl);
  return database;
}

async function deleteAllRows(client: pg.Client): Promise<void> {
  const { rows: tables } = await client.query<{ name: string }>(LIST_TABLES_SQL);
  // One statement, so that foreign keys are checked only at its end.
  const deletions = tables.map(({ name }, index) => `deletion_${index} as (delete from ${name})`);
  await client.query(`with ${deletions.join(', ')} select`);
}

/** With no TEST_RUN_ID, no global teardown follows, so the database is dropped now. */
async function releaseDatabase(database: ScratchDatabase): Promise<void> {
  if (!process.env.TEST_RUN_ID) return database.dropDatabase();
  await withClient(database.databaseUrl, deleteAllRows);
  idleDatabases.push(database);
}

export async function drainPostgresJobs(databaseUrl: string): Promise<void> {
  const sql = 'select from graphile_worker.jobs where run_at <= now() and attempts < max_attempts';
  await withClient(databaseUrl, async (client) => {
    while ((await client.query(sql)).rowCount) await sleep(DRAIN_POLL_INTERVAL_MS);
  });
}

export async function openTestBackend(usePostgres = HAS_POSTGRES): Promise<TestBackend> {
  if (!usePostgres) {
    const backend = createMemoryBackend();
    return { ...backend, databaseUrl: null, close: backend.store.close };
  }
  const database = idleDatabases.pop() ?? (await createMigratedDatabase());
  const { databaseUrl } = database;
  const backend = createPostgresBackend(databaseUrl);
  return {
    ...backend,
    databaseUrl,
    drainJobs: () => drainPostgresJobs(databaseUrl),
    async close() {
      await backend.store.close();
      await releaseDatabase(database);
    },
  };
}
