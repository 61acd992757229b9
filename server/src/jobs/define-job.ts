import type { ServerContext } from '../context';
import type { JobRequest, Transaction } from '../store/store';
import type { RunnableJob } from './job-runner';

export interface Job<Payload = unknown> extends Omit<RunnableJob, 'run'> {
  run(payload: Payload, context: ServerContext): Promise<void>;
}

/** `payload` is not removed by account deletion, so it should hold ids only. */
export function enqueueJob<Payload>(
  transaction: Transaction,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  options: Pick<JobRequest, 'delayMs' | 'key'> = {},
): Promise<void> {
  return transaction.enqueue({ name: job.name, payload, ...options });
}
