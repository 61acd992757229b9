import { IMAGE_TABLES_V1 } from '../images/image-tables';
import type { Database } from './database';

/** Entry N takes the schema from version N to N + 1. A released entry is never edited. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE records (
      owner_id TEXT NOT NULL,
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      data TEXT,
      updated_at INTEGER NOT NULL,
      updated_by TEXT NOT NULL,
      device_id TEXT NOT NULL,
      sort_key TEXT NOT NULL,
      sync_state TEXT NOT NULL,
      PRIMARY KEY (owner_id, entity, id)
    )`,
    'CREATE INDEX records_by_sort_key ON records (owner_id, entity, sort_key)',
    "CREATE INDEX unsent_records ON records (owner_id, updated_at) WHERE sync_state <> 'synced'",
    'CREATE TABLE sync_cursors (owner_id TEXT PRIMARY KEY, version INTEGER NOT NULL, checkpoint TEXT NOT NULL)',
    `CREATE TABLE commands (
      id TEXT PRIMARY KEY,
      endpoint TEXT NOT NULL,
      input TEXT NOT NULL,
      priority INTEGER NOT NULL,
      error_code TEXT
    )`,
    'CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    ...IMAGE_TABLES_V1,
  ],
];

/** One transaction, so a failed migration leaves the database as it was. */
export function migrateSchema(database: Database): Promise<void> {
  return database.transaction(async (execute) => {
    await execute('CREATE TABLE IF NOT EXISTS schema_versions (version INTEGER PRIMARY KEY)');
    const { length: currentVersion } = await execute('SELECT version FROM schema_versions');
    if (currentVersion > MIGRATIONS.length) {
      throw new Error(`Schema version ${currentVersion} is newer than ${MIGRATIONS.length}`);
    }
    for (const [index, statements] of MIGRATIONS.entries()) {
      if (index < currentVersion) continue;
      for (const statement of statements) await execute(statement);
      await execute('INSERT INTO schema_versions VALUES (?)', [index + 1]);
    }
  });
}

/** op-sqlite cannot delete a file on the web, so erasing drops every table and rewrites it. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.transaction(async (execute) => {
    const tables = await execute<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    );
    for (const { name } of tables) await execute(`DROP TABLE "${name}"`);
  });
  await database.execute('VACUUM');
  // In WAL mode the old pages stay in both files until a checkpoint.
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
