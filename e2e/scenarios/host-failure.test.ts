import { HAS_POSTGRES, queryDatabase } from '@steady/dev/testing/test-backend';
import { createPool } from '@steady/server/postgres/pool';
import { clearResponseTimeout } from '@steady/server/postgres/response-timeout';
import { describe, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const POLL_OPTIONS = { timeout: 45_000, interval: 500 };
const server = await startFileServer();

/** A server's connection that stays open and silent, as when its host loses power. */
async function openAbandonedConnection(onTestFinished) {
  const client = await createPool(server.databaseUrl).connect();
  clearResponseTimeout(client);
  onTestFinished(() => client.release(true));
  return client;
}

describe.runIf(HAS_POSTGRES)('PostgreSQL and a failed host', { concurrent: true }, () => {
  test("its open transaction's lock is freed", async ({ expect, onTestFinished }) => {
    const client = await openAbandonedConnection(onTestFinished);
    await client.query("begin; select pg_advisory_xact_lock(hashtextextended('person:1', 0))");
    const acquireLock = () => server.store.transaction(['person:1'], async () => 'acquired');
    await expect.poll(acquireLock, POLL_OPTIONS).toBe('acquired');
  });

  test('its job is run by another server after 60 seconds', async ({ expect, onTestFinished }) => {
    const client = await openAbandonedConnection(onTestFinished);
    await client.query(`
      select pg_advisory_lock(hashtextextended('failed', 0));
      select graphile_worker.add_job('purge_invites', job_key => 'abandoned');
      update graphile_worker._private_jobs
      set attempts = 1, locked_by = 'failed', locked_at = now() - interval '61 seconds'
      where key = 'abandoned'`);
    const sql = "select id from graphile_worker.jobs where key = 'abandoned'";
    await expect.poll(() => queryDatabase(server.databaseUrl, sql), POLL_OPTIONS).toEqual([]);
  });
});
