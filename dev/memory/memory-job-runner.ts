import { MINUTE_MS, SECOND_MS } from '@steady/domain/time/clock';
import type { JobRunner, RunnableJob } from '@steady/server/jobs/job-runner';
import type { JobRequest } from '@steady/server/store/store';

const MAX_ATTEMPTS = 8;

/** The stand-in for graphile-worker. Waiting jobs are lost when the process ends. */
export function createMemoryJobRunner() {
  const timers = new Set<NodeJS.Timeout>();
  const runningJobs = new Set<Promise<void>>();
  const waitingByKey = new Map<string, JobRequest>();
  let jobs: readonly RunnableJob[] = [];

  function runJob(request: JobRequest, attempt: number): void {
    const job = jobs.find(({ name }) => name === request.name);
    if (!job) return;
    const run = job
      .run(request.payload)
      .catch(() => {
        if (attempt === MAX_ATTEMPTS) return;
        timers.add(setTimeout(runJob, SECOND_MS * 2 ** attempt, request, attempt + 1));
      })
      .finally(() => runningJobs.delete(run));
    runningJobs.add(run);
  }

  function addJob(request: JobRequest): void {
    const { key, delayMs, payload } = request;
    const waiting = key && waitingByKey.get(key);
    if (waiting) {
      waiting.payload = payload;
    } else if (delayMs) {
      if (key) waitingByKey.set(key, request);
      const startJob = () => {
        if (key) waitingByKey.delete(key);
        runJob(request, 1);
      };
      timers.add(setTimeout(startJob, delayMs));
    } else {
      runJob(request, 1);
    }
  }

  async function drainJobs(): Promise<void> {
    while (runningJobs.size > 0) await Promise.all(runningJobs);
  }

  const jobRunner: JobRunner = {
    start(runnableJobs) {
      jobs = runnableJobs;
      for (const { name, intervalMinutes } of jobs) {
        if (!intervalMinutes) continue;
        const startJob = () => runJob({ name, payload: {} }, MAX_ATTEMPTS);
        timers.add(setInterval(startJob, intervalMinutes * MINUTE_MS));
      }
      return Promise.resolve(async () => {
        await drainJobs();
        for (const timer of timers) clearTimeout(timer);
        waitingByKey.clear();
      });
    },
  };
  return { jobRunner, addJob, drainJobs };
}
