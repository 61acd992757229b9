import type { FakeDevice } from '@steady/dev/device/fake-device';

// Creating the schema and compiling statements would be a third of a seed's cost, so emptied files are reused.

type Databases = FakeDevice['databases'];

const DATABASE_NAME = 'account-0';
const emptyFiles: NonNullable<ReturnType<Databases['files']['get']>>[] = [];

export function acquireDatabaseFile({ files }: Databases): void {
  const file = emptyFiles.pop();
  if (file) files.set(DATABASE_NAME, file);
}

export function releaseDatabaseFile({ files }: Databases): void {
  const file = files.get(DATABASE_NAME);
  if (!file) return;
  if (file.inTransaction) file.exec('ROLLBACK');
  const tables = file
    .prepare<[], { name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'schema_versions'",
    )
    .all();
  for (const { name } of tables) file.exec(`DELETE FROM ${name}`);
  emptyFiles.push(file);
}
