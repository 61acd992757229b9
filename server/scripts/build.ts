import { build } from 'esbuild';
import manifest from '../package.json';

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain workspace is TypeScript source, so it is the only dependency to bundle.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@steady/domain'),
});
