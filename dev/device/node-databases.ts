import type { Execute } from '@steady/app/data/database/database';
import type { Databases, SqlStatement, SqlValue } from '@steady/app/device/databases/types';
import Sqlite from 'better-sqlite3';

const WRITE_STATEMENT = /^\s*(INSERT|REPLACE|UPDATE|DELETE)/;

const statementCaches = new WeakMap<Sqlite.Database, Map<string, Sqlite.Statement<SqlValue[]>>>();

function prepareStatement(file: Sqlite.Database, sql: string) {
  const cache = statementCaches.get(file) ?? new Map<string, Sqlite.Statement<SqlValue[]>>();
  const statement = cache.get(sql) ?? file.prepare<SqlValue[]>(sql);
  statementCaches.set(file, cache.set(sql, statement));
  return statement;
}

/** op-sqlite's `executeBatch`, built on `execute` so that a fault can interrupt it. */
export async function executeBatchWith(execute: Execute, statements: SqlStatement[]) {
  await execute('BEGIN');
  try {
    for (const statement of statements) await execute(...statement);
    await execute('COMMIT');
  } catch (error) {
    await execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Real SQLite. Each database outlives its connection, as a file would, until the test ends. */
export function createNodeDatabases() {
  const files = new Map<string, Sqlite.Database>();
  /** A test sets these. `isKeyLost` applies to the next database that is opened. */
  const faults = { isDiskFull: false, isUnavailable: false, isKeyLost: false };

  function openDatabase(name: string): ReturnType<Databases['open']> {
    if (faults.isUnavailable) return Promise.reject(new Error('unable to open database file'));
    const wasKeyLost = faults.isKeyLost && files.delete(name);
    faults.isKeyLost = false;
    const file = files.get(name) ?? new Sqlite(':memory:');
    files.set(name, file);
    // SQLite discards the open transaction of a process that was killed.
    if (file.inTransaction) file.exec('ROLLBACK');
    let isOpen = true;

    const execute = <Row>(sql: string, parameters: SqlValue[] = []) =>
      new Promise<Row[]>((resolve) => {
        if (!isOpen) throw new Error(`Database ${name} is closed`);
        if (faults.isDiskFull && WRITE_STATEMENT.test(sql)) {
          throw new Sqlite.SqliteError('database or disk is full', 'SQLITE_FULL');
        }
        const statement = prepareStatement(file, sql);
        if (statement.reader) return resolve([...statement.all(...parameters)] as Row[]);
        statement.run(...parameters);
        resolve([]);
      });

    return Promise.resolve({
      wasKeyLost,
      execute,
      executeBatch: (statements) => executeBatchWith(execute, statements),
      close: () => Promise.resolve(void (isOpen = false)),
    });
  }

  return { files, faults, open: openDatabase, acquireLock: () => Promise.resolve() };
}
