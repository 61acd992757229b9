import pLimit from 'p-limit';
import type { SqlConnection } from '../../device/databases/types';

export type Execute = SqlConnection['execute'];

export interface Database extends SqlConnection {
  /** Like `transaction` for reads that one batch follows, in two fewer calls to the SQLite thread. */
  runExclusive: <Result>(
    work: (connection: Omit<SqlConnection, 'close'>) => Promise<Result>,
  ) => Promise<Result>;
  /** `work` must use the `execute` that it is given; the outer one would deadlock. */
  transaction: <Result>(work: (execute: Execute) => Promise<Result>) => Promise<Result>;
}

export class StorageError extends Error {
  override name = 'StorageError';

  constructor(cause: unknown) {
    super('Device database operation failed', { cause });
  }
}

async function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new StorageError(error);
  }
}

/** Queues all access, because a bare statement would otherwise join another caller's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const enqueue = pLimit(1);
  const execute: Execute = (sql, parameters) =>
    runOperation(() => connection.execute(sql, parameters));
  const executeBatch: SqlConnection['executeBatch'] = (statements) =>
    runOperation(() => connection.executeBatch(statements));

  return {
    execute: (sql, parameters) => enqueue(() => execute(sql, parameters)),
    executeBatch: (statements) => enqueue(() => executeBatch(statements)),
    runExclusive: (work) => enqueue(() => work({ execute, executeBatch })),
    transaction: (work) =>
      enqueue(async () => {
        await execute('BEGIN IMMEDIATE');
        try {
          const result = await work(execute);
          await execute('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and ROLLBACK itself fails.
          await execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () => enqueue(connection.close),
  };
}

/** For storage that would not open: every read and write fails, and nothing is overwritten. */
export function createUnavailableDatabase(cause: unknown): Database {
  const rejectAccess = () => Promise.reject(new StorageError(cause));
  return {
    execute: rejectAccess,
    executeBatch: rejectAccess,
    runExclusive: rejectAccess,
    transaction: rejectAccess,
    close: () => Promise.resolve(),
  };
}
