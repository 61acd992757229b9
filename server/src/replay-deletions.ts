import { createInterface } from 'node:readline';
import { replayDeletions } from './accounts/deletion-log';
import { tables } from './registry';
import { parseSettings } from './settings';
import { exitWithError, openPostgresBackend } from './startup';

// The operator's command after a restore. It reads the servers' logs from standard input.

async function runCommand(): Promise<void> {
  const settings = parseSettings(process.env);
  const { store } = await openPostgresBackend(settings.DATABASE_URL);
  const deletedCount = await replayDeletions(
    { store, tables, tokenSecret: settings.TOKEN_SECRET },
    createInterface({ input: process.stdin }),
  );
  await store.close();
  process.stdout.write(`Accounts and profiles deleted again: ${deletedCount}\n`);
}

runCommand().catch(exitWithError);
