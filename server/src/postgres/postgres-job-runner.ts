import { Logger, parseCronItems, run } from 'graphile-worker';
import type { JobRunner } from '../jobs/job-runner';
import { createPool } from './pool';

const CONCURRENCY = 8;

export function createPostgresJobRunner(databaseUrl: string): JobRunner {
  return {
    async start(jobs) {
      const pool = createPool(databaseUrl);
      const runner = await run({
        pgPool: pool,
        concurrency: CONCURRENCY,
        noHandleSignals: true,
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
      return async () => {
        await runner.stop();
        await pool.end();
      };
    },
  };
}
