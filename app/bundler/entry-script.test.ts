import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { expect, test } from 'vitest';
import { lazyEn } from '../src/i18n/en/lazy';

const APP_DIRECTORY = join(import.meta.dirname, '..');

/** The app's own modules that load without any `import()`. */
function listEntryModules() {
  const { inputs } = buildSync({
    absWorkingDir: APP_DIRECTORY,
    entryPoints: ['index.ts', 'src/app/**/*.tsx'],
    bundle: true,
    packages: 'external',
    external: ['*.svg', '*.wav'],
    format: 'esm',
    splitting: true,
    outdir: 'dist',
    write: false,
    metafile: true,
  }).metafile;
  const routePaths = Object.keys(inputs).filter((path) => path.startsWith('src/app/'));
  const paths = new Set(['index.ts', ...routePaths]);
  for (const importer of paths) {
    for (const { path, kind, external } of inputs[importer].imports) {
      if (kind === 'import-statement' && !external) paths.add(path);
    }
  }
  return [...paths];
}

const entryModules = listEntryModules();

test('Today, Cards and Get help need no lazy chunk', () => {
  expect(entryModules).toEqual(
    expect.arrayContaining([
      'src/features/today/today-screen.tsx',
      'src/features/cards/cards-screen.tsx',
      'src/features/crisis/crisis-screen.tsx',
    ]),
  );
});

test('no module of the entry script uses a string of the lazy chunk', () => {
  const lazyKeyPattern = new RegExp(`['\`](${Object.keys(lazyEn).join('|')})\\.`);
  const pathsWithLazyKey = entryModules.filter((path) =>
    lazyKeyPattern.test(readFileSync(join(APP_DIRECTORY, path), 'utf8')),
  );
  expect(pathsWithLazyKey).toEqual([]);
});
