const { basename, extname } = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

/** Jest has a cache for each project, but only `EXPO_OS` makes a module differ between them. */
const resultsByInput = new Map();

function compileModule(source, path, options) {
  return transformSync(source, {
    ...options,
    loader: LOADERS[extname(path)] ?? 'jsx',
    sourcemap: !path.includes('node_modules'),
    // For a .mjs name, esbuild would apply Node's rule for default imports in place of Metro's.
    sourcefile: basename(path).replace(/\.mjs$/, '.js'),
  });
}

// With an empty cache, as in CI, Babel takes longer to compile the app than the tests take to run.
module.exports = {
  process(source, path, { transformerConfig }) {
    const key = `${path}\n${source}`;
    if (!resultsByInput.has(key) || source.includes('EXPO_OS')) {
      resultsByInput.set(key, compileModule(source, path, transformerConfig));
    }
    return resultsByInput.get(key);
  },
};
