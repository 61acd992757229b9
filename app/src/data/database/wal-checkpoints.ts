import type { Database } from './database';

// In pages of 4 KiB. A commit is durable whether or not a checkpoint has copied it out of the WAL.
const SQLITE_DEFAULT_THRESHOLD = 1000;
const BULK_WRITE_THRESHOLD = 10_000;

/** For a long run of writes, which checkpoints would stall to copy the same index pages again. */
export async function deferWalCheckpoints({ execute }: Database): Promise<void> {
  await execute(`PRAGMA wal_autocheckpoint = ${BULK_WRITE_THRESHOLD}`);
}

/** Also empties the WAL, which the next launch would otherwise have to read. */
export async function resumeWalCheckpoints({ execute }: Database): Promise<void> {
  await execute(`PRAGMA wal_autocheckpoint = ${SQLITE_DEFAULT_THRESHOLD}`);
  await execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
