import type { SqlConnection, SqlValue } from '@steady/app/device/databases/types';
import Sqlite from 'better-sqlite3';

/** Real SQLite. Each database outlives its connection, as a file would, until the test ends. */
export function createNodeDatabases() {
  const files = new Map<string, Sqlite.Database>();

  function openDatabase(name: string): Promise<SqlConnection> {
    const file = files.get(name) ?? new Sqlite(':memory:');
    files.set(name, file);
    // SQLite discards the open transaction of a process that was killed.
    if (file.inTransaction) file.exec('ROLLBACK');
    let isOpen = true;

    return Promise.resolve({
      execute: <Row>(sql: string, parameters: SqlValue[] = []) =>
        new Promise<Row[]>((resolve) => {
          if (!isOpen) throw new Error(`Database ${name} is closed`);
          const statement = file.prepare<SqlValue[], Row>(sql);
          if (statement.reader) return resolve([...statement.all(...parameters)]);
          statement.run(...parameters);
          resolve([]);
        }),
      close: () => Promise.resolve(void (isOpen = false)),
    });
  }

  return { files, open: openDatabase, acquireLock: () => Promise.resolve() };
}
