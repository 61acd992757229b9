import { build } from 'esbuild';
import manifest from '../package.json';

const [outputDirectory = 'dist'] = process.argv.slice(2);

await build({
  entryPoints: ['src/main.ts', 'src/replay-deletions.ts'],
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain workspace is TypeScript source, so it is the only dependency to bundle.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@steady/domain'),
});
