import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { deserialize, serialize } from 'node:v8';
import type { Backend } from '@steady/server/startup';
import { createMemoryBackend } from './memory-backend';
import type { TableRows } from './memory-queries';

const SNAPSHOT_INTERVAL_MS = 5000;

/** The in-memory backend, saved to `path` so that accounts survive a restart. */
export function openSnapshotBackend(path: string): Backend {
  const tables = (existsSync(path) ? deserialize(readFileSync(path)) : new Map()) as TableRows;

  function saveSnapshot(): void {
    writeFileSync(`${path}.tmp`, serialize(tables));
    renameSync(`${path}.tmp`, path);
  }
  setInterval(saveSnapshot, SNAPSHOT_INTERVAL_MS).unref();
  process.on('exit', saveSnapshot);
  return createMemoryBackend(tables);
}
