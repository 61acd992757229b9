import { createMemoryJobRunner } from './memory-job-runner';
import type { TableRows } from './memory-queries';
import { createMemoryStore } from './memory-store';

export function createMemoryBackend(tables: TableRows = new Map()) {
  const { jobRunner, addJob, drainJobs } = createMemoryJobRunner();
  return { store: createMemoryStore(tables, addJob), jobRunner, drainJobs };
}
