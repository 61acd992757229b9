import { HAS_POSTGRES } from './test-backend';

/** Vitest's global setup. */
export default function checkDatabaseSetting(): void {
  if (HAS_POSTGRES) return;
  if (process.env.CI) throw new Error('DATABASE_URL must be set when CI is set');
  console.warn(
    'DATABASE_URL is not set, so tests run on the in-memory store. Skipped: the tests titled ' +
      '"PostgreSQL" (store contract, migrations, races, restarts, backups and the catalogue).',
  );
}
