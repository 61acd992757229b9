const { basename, extname } = require('node:path');
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

/** React Native is written in Flow, which esbuild cannot parse. */
const FLOW_MODULE = /node_modules[\\/]@?react-native[\\/].+\.js$/;
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

/** Jest has a cache for each project, but only `EXPO_OS` makes a module differ between them. */
const resultsByInput = new Map();

function compileWithBabel(source, path, options) {
  const { platform } = options.transformerConfig;
  const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', platform };
  return babelJest
    .createTransformer({ presets: ['babel-preset-expo'], caller })
    .process(source, path, options);
}

/** With an empty cache, Babel takes longer to compile the app than the tests take to run. */
function compileWithEsbuild(source, path, { transformerConfig: { platform } }) {
  return transformSync(source, {
    format: 'cjs',
    target: 'node20',
    jsx: 'automatic',
    // Turns `import()` into `require`. Otherwise a lazy route never loads.
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    loader: LOADERS[extname(path)] ?? 'jsx',
    sourcemap: !path.includes('node_modules'),
    // For a .mjs name, esbuild would apply Node's rule for default imports in place of Metro's.
    sourcefile: basename(path).replace(/\.mjs$/, '.js'),
  });
}

module.exports = {
  process(source, path, options) {
    const key = `${path}\n${source}`;
    if (!resultsByInput.has(key) || source.includes('EXPO_OS')) {
      const compileModule = FLOW_MODULE.test(path) ? compileWithBabel : compileWithEsbuild;
      resultsByInput.set(key, compileModule(source, path, options));
    }
    return resultsByInput.get(key);
  },
};
