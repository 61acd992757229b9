export interface RunnableJob {
  name: string;
  /** If set, the job also runs on this interval, on one server at a time. A divisor of 60. */
  intervalMinutes?: 1 | 5 | 15 | 30;
  /** A job that throws is retried with backoff, so it must be idempotent. */
  run: (payload: unknown) => Promise<void>;
}

export interface JobRunner {
  /** Resolves to the function that stops it once the running jobs end. */
  start: (jobs: readonly RunnableJob[]) => Promise<() => Promise<void>>;
}
