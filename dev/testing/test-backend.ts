import '../load-env-file';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { openPostgresBackend, type Backend } from '@steady/server/startup';
import pg from 'pg';
import { createMemoryBackend } from '../memory/memory-backend';

const { DATABASE_URL = '' } = process.env;
export const HAS_POSTGRES = DATABASE_URL !== '';
const DRAIN_POLL_INTERVAL_MS = 15;

export interface TestBackend extends Backend {
  /** Null on the in-memory store. */
  databaseUrl: string | null;
  /** Resolves once no job is due or running. */
  drainJobs: () => Promise<void>;
  close: () => Promise<void>;
}

export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  sql: string,
): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database beside the one that DATABASE_URL names, which is itself left untouched. */
export async function createScratchDatabase() {
  const name = `steady_test_${randomUUID().replaceAll('-', '')}`;
  await queryDatabase(DATABASE_URL, `create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return {
    databaseUrl: url.href,
    dropDatabase: () => queryDatabase(DATABASE_URL, `drop database ${name} with (force)`),
  };
}

export async function drainPostgresJobs(databaseUrl: string): Promise<void> {
  const sql = 'select from graphile_worker.jobs where run_at <= now() and attempts < max_attempts';
  while ((await queryDatabase(databaseUrl, sql)).length > 0) await sleep(DRAIN_POLL_INTERVAL_MS);
}

export async function openTestBackend(usePostgres = HAS_POSTGRES): Promise<TestBackend> {
  if (!usePostgres) {
    const backend = createMemoryBackend();
    return { ...backend, databaseUrl: null, close: backend.store.close };
  }
  const { databaseUrl, dropDatabase } = await createScratchDatabase();
  const backend = await openPostgresBackend(databaseUrl);
  return {
    ...backend,
    databaseUrl,
    drainJobs: () => drainPostgresJobs(databaseUrl),
    async close() {
      await backend.store.close();
      await dropDatabase();
    },
  };
}
