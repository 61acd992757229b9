import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { SQLITE_WASM_PATH } from '../app/scripts/export-web';

const PUBLIC_DIRECTORY = join(import.meta.dirname, 'public');

/** Expo serves public files only from inside the project, and refuses a link that leaves it. */
export function copyPublicFiles(): void {
  rmSync(PUBLIC_DIRECTORY, { recursive: true, force: true });
  cpSync(join(import.meta.dirname, '../app/public'), PUBLIC_DIRECTORY, { recursive: true });
}

/** SQLite's worker looks for its WebAssembly beside its own address on Expo's development server. */
export function copySqliteWasm(): void {
  cpSync(
    SQLITE_WASM_PATH,
    join(PUBLIC_DIRECTORY, 'node_modules/@op-engineering/op-sqlite/lib/module/sqlite3.wasm'),
  );
}
