import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './export-web';

// Exports the production bundles and fails if one holds a module from `dev/`.

const DEV_MODULE = /^(\.\.)?\/?dev\/|@steady\/dev/;

function listModules(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(join(bundleDirectory, name), 'utf8')) as { sources: string[] })
          .sources,
    );
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'steady-bundles-'));
try {
  const options = [
    '--platform',
    'all',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });

  for (const platform of ['ios', 'android', 'web']) {
    const modules = listModules(join(outputDirectory, '_expo/static/js', platform));
    // Guards the check itself: if paths were written another way, DEV_MODULE would match nothing.
    if (!modules.includes('/app/src/start-app.tsx'))
      throw new Error(`The ${platform} source map does not list /app/src/start-app.tsx`);
    const devModules = modules.filter((path) => DEV_MODULE.test(path));
    if (devModules.length > 0)
      throw new Error(`The ${platform} bundle holds ${devModules.join(', ')}`);
    console.log(`${platform}: ${modules.length} modules, none from dev/`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
