import { execFile } from 'node:child_process';
import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { generateSW } from 'workbox-build';

const require = createRequire(import.meta.url);

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
export const SQLITE_WASM_PATH = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
/** With these, Expo's command line needs no network and writes no configuration of its own. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Exports an Expo project to its `dist`, with a service worker that opens it offline. */
export async function exportWebApp(projectDirectory: string): Promise<string> {
  // Babel allocates heavily, so a larger young generation saves garbage collections.
  const nodeArguments = ['--max-semi-space-size=128', EXPO_CLI_PATH, 'export', '--platform', 'web'];
  await promisify(execFile)(process.execPath, nodeArguments, {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  const outputDirectory = join(projectDirectory, 'dist');
  // SQLite's worker looks for its WebAssembly beside its own script.
  await copyFile(SQLITE_WASM_PATH, join(outputDirectory, '_expo/static/js/web/sqlite3.wasm'));
  const { warnings } = await generateSW({
    swDest: join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // Replaces the default, which would skip the fonts because their path names node_modules.
    globIgnores: ['metadata.json', 'assets/**/*.wasm'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    importScripts: ['/notification-clicks.js'],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return outputDirectory;
}
