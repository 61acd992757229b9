import { randomBytes } from 'node:crypto';
import { dropRunDatabases, HAS_POSTGRES } from './test-backend';

/** The global setup of Vitest and Playwright. Returns their teardown. */
export default function setUpDatabases(): (() => Promise<void>) | undefined {
  if (HAS_POSTGRES) {
    const runId = randomBytes(4).toString('hex');
    process.env.TEST_RUN_ID = runId;
    return () => dropRunDatabases(runId);
  }
  if (process.env.CI) throw new Error('DATABASE_URL must be set when CI is set');
  console.warn(
    'DATABASE_URL is not set, so tests run on the in-memory store. Skipped: the tests titled ' +
      '"PostgreSQL" (store contract, migrations, races, restarts, backups and the catalogue).',
  );
}
