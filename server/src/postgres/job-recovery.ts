import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';

// By default graphile-worker leaves a dead worker's jobs locked for 4 hours, and its retry delay
// grows to 6 hours. An alert's push and email can wait for neither.

/** Below the pool's response timeout, which would otherwise close the connection. */
const RECOVERY_INTERVAL_MS = 3000;
/** New workers can take a job just before they hold their advisory lock. */
const STARTUP_GRACE_SECONDS = 2;
const MAX_JOB_DURATION_SECONDS = 60;
const MAX_RETRY_DELAY_SECONDS = 120;
/** About one day of retries at the maximum delay. */
const MAX_ATTEMPT_COUNT = 720;

/** The duration limit covers a host that failed without closing its connections. */
async function unlockAbandonedJobs(client: pg.PoolClient, ownWorkerPoolId: string): Promise<void> {
  await client.query(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs
     where locked_at < now() - make_interval(secs => $1) and (
       locked_at < now() - make_interval(secs => $2)
       or (locked_by <> $3 and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0)))
     )
     having count(*) > 0`,
    [STARTUP_GRACE_SECONDS, MAX_JOB_DURATION_SECONDS, ownWorkerPoolId],
  );
}

async function limitRetryDelays(client: pg.PoolClient): Promise<void> {
  await client.query(
    `select from graphile_worker.reschedule_jobs(
       array(
         select id from graphile_worker.jobs
         where attempts between 1 and max_attempts - 1
           and run_at > now() + make_interval(secs => $1)
       ),
       run_at => now() + make_interval(secs => $1),
       max_attempts => $2
     )`,
    [MAX_RETRY_DELAY_SECONDS, MAX_ATTEMPT_COUNT],
  );
}

async function removeExhaustedJobs(client: pg.PoolClient): Promise<void> {
  await client.query(
    `select from graphile_worker.complete_jobs(array(
       select id from graphile_worker.jobs where attempts >= max_attempts and locked_by is null
     ))`,
  );
}

/** Runs on every server until `signal` aborts or a query fails. Either makes it reject. */
export async function runJobRecovery(
  pool: pg.Pool,
  workerPoolId: string,
  signal: AbortSignal,
): Promise<never> {
  const client = await pool.connect();
  try {
    // PostgreSQL releases this lock when `client` disconnects, which marks the workers as dead.
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [workerPoolId]);
    for (;;) {
      await sleep(RECOVERY_INTERVAL_MS, undefined, { signal });
      await unlockAbandonedJobs(client, workerPoolId);
      await limitRetryDelays(client);
      await removeExhaustedJobs(client);
    }
  } finally {
    client.release(true);
  }
}
