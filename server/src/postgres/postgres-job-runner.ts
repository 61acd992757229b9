import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { JobRunner, RunnableJob } from '../jobs/job-runner';
import { runJobRecovery } from './job-recovery';
import { createPool } from './pool';
import { clearResponseTimeout, setResponseTimeout } from './response-timeout';

const CONCURRENCY = 8;
const RESTART_DELAY_MS = 1000;
/**
 * How long workers get to stop after a database error. graphile-worker 0.17 never finishes stopping
 * once two batches of job results have failed, because its count of pending batches turns negative.
 */
const STOP_TIMEOUT_MS = 3000;

interface Workers {
  /** Resolves once they have stopped, or have been abandoned after a database error. */
  stopped: Promise<void>;
  requestStop: () => void;
}

function startRunner(pool: pg.Pool, jobs: readonly RunnableJob[], events: WorkerEvents) {
  return run({
    pgPool: pool,
    events,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // Its messages quote errors, which can hold addresses. The server logs failures itself.
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, job.run])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, intervalMinutes }) =>
        intervalMinutes
          ? { task: name, match: `*/${intervalMinutes} * * * *`, options: { maxAttempts: 1 } }
          : [],
      ),
    ),
  });
}

async function startWorkers(databaseUrl: string, jobs: readonly RunnableJob[]): Promise<Workers> {
  const pool = createPool(databaseUrl);
  const events: WorkerEvents = new EventEmitter();
  const recovery = new AbortController();
  const failure = new AbortController();
  const failed = once(failure.signal, 'abort');
  const reportFailure = () => failure.abort();

  events.on('pool:create', ({ workerPool }) => {
    runJobRecovery(pool, workerPool.id, recovery.signal).catch(reportFailure);
  });
  events.on('pool:listen:success', ({ client }) => clearResponseTimeout(client));
  events.on('pool:listen:release', ({ client }) => setResponseTimeout(client));
  // graphile-worker recovers from some database errors slowly and from others never.
  events.on('pool:listen:error', reportFailure);
  events.on('pool:fatalError', reportFailure);
  events.on('worker:getJob:error', reportFailure);

  const runner = await startRunner(pool, jobs, events).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });
  // `stop` rejects if the runner is already stopping.
  const requestStop = () => void runner.stop().catch(() => undefined);
  const stopTimeout = failed.then(() => {
    requestStop();
    return sleep(STOP_TIMEOUT_MS, undefined, { ref: false });
  });
  const stopped = Promise.race([runner.promise, stopTimeout]).then(() => {
    recovery.abort();
    return pool.end();
  });
  return { stopped, requestStop };
}

/** Runs graphile-worker, and replaces it after any database error. */
export function createPostgresJobRunner(databaseUrl: string): JobRunner {
  return {
    async start(jobs) {
      const shutdown = new AbortController();
      let workers: Workers | null = await startWorkers(databaseUrl, jobs);

      async function superviseWorkers(): Promise<void> {
        for (;;) {
          if (shutdown.signal.aborted) workers?.requestStop();
          await workers?.stopped;
          if (shutdown.signal.aborted) return;
          await sleep(RESTART_DELAY_MS);
          workers = await startWorkers(databaseUrl, jobs).catch(() => null);
        }
      }

      const supervision = superviseWorkers();
      return () => {
        shutdown.abort();
        workers?.requestStop();
        return supervision;
      };
    },
  };
}
