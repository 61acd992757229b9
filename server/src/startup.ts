import type { JobRunner } from './jobs/job-runner';
import { migrateDatabase } from './postgres/migrate';
import { createPostgresJobRunner } from './postgres/postgres-job-runner';
import { createPostgresStore } from './postgres/postgres-store';
import type { Store } from './store/store';

/** Below the 30 s after which Kubernetes kills a process by default. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface Backend {
  store: Store;
  jobRunner: JobRunner;
}

function describeError(error: unknown): string {
  const { code, message, port } = error as NodeJS.ErrnoException & { port?: number };
  if (code === 'EADDRINUSE') return `Port ${port} is already in use.`;
  // A refused connection to several addresses is an AggregateError with an empty message.
  return message === '' ? String(code) : message;
}

/** For a database that is already migrated. */
export function createPostgresBackend(databaseUrl: string): Backend {
  return {
    store: createPostgresStore(databaseUrl),
    jobRunner: createPostgresJobRunner(databaseUrl),
  };
}

export async function openPostgresBackend(databaseUrl: string): Promise<Backend> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    throw new Error(`Cannot use PostgreSQL at DATABASE_URL: ${describeError(error)}`, {
      cause: error,
    });
  }
  return createPostgresBackend(databaseUrl);
}

/** Reports a failed start in one line, with no stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

export function registerShutdown(shutDown: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm and the terminal can each deliver the signal.
    process.on(signal, () => {
      const timeoutError = new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms.`);
      setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, timeoutError);
      shutdown ??= shutDown().then(() => process.exit(0), exitWithError);
    });
  }
}
