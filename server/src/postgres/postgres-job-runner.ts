import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { JobRunner, RunnableJob } from '../jobs/job-runner';
import { runJobRecovery } from './job-recovery';
import { createPool } from './pool';
import { clearResponseTimeout, setResponseTimeout } from './response-timeout';

const CONCURRENCY = 8;
const RESTART_DELAY_MS = 1000;

interface Workers {
  /** Resolves once they have stopped, on request or after a database error. */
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
  let runner: Runner | undefined;
  // `stop` rejects if the runner is already stopping.
  const requestStop = () => void runner?.stop().catch(() => undefined);

  events.on('pool:create', ({ workerPool }) => {
    runJobRecovery(pool, workerPool.id, recovery.signal).catch(requestStop);
  });
  events.on('pool:listen:success', ({ client }) => clearResponseTimeout(client));
  events.on('pool:listen:release', ({ client }) => setResponseTimeout(client));
  // graphile-worker recovers from some database errors slowly and from others never.
  events.on('pool:listen:error', () => setImmediate(requestStop));
  events.on('worker:getJob:error', () => setImmediate(requestStop));

  try {
    runner = await startRunner(pool, jobs, events);
  } catch (error) {
    await pool.end();
    throw error;
  }
  const stopped = runner.promise.then(() => {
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
