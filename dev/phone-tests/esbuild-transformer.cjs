const { basename, extname } = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

// With an empty cache, as in CI, Babel takes longer to compile the app than the tests take to run.
module.exports = {
  process: (source, path, { transformerConfig }) =>
    transformSync(source, {
      ...transformerConfig,
      loader: LOADERS[extname(path)] ?? 'jsx',
      sourcemap: !path.includes('node_modules'),
      // For a .mjs name, esbuild would apply Node's rule for default imports in place of Metro's.
      sourcefile: basename(path).replace(/\.mjs$/, '.js'),
    }),
};
