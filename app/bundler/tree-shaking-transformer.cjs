const { normalize, resolve } = require('node:path');
const expoTransformer = require('@expo/metro-config/babel-transformer');
const { buildSync } = require('esbuild');
const narrowReactNativeRequires = require('./narrow-react-native-requires.cjs');
const usedExports = require('./used-exports.json');

// Metro bundles all of a library. For those in used-exports.json, esbuild keeps only the listed
// exports, and the linter rejects a use of any other.

function bundleExports(specifier, names) {
  const { outputFiles } = buildSync({
    stdin: {
      contents: `export { ${names.join(', ')} } from ${JSON.stringify(specifier)};`,
      resolveDir: __dirname,
    },
    absWorkingDir: __dirname,
    bundle: true,
    format: 'esm',
    // Leaves `process.env.NODE_ENV` for Metro to replace.
    platform: 'neutral',
    mainFields: ['module', 'main'],
    external: ['i18next', 'react', 'use-sync-external-store'],
    write: false,
  });
  return outputFiles[0].text;
}

function transform(input) {
  const path = resolve(input.options.projectRoot, input.filename);
  const library = Object.values(usedExports).find(({ entryPath }) =>
    path.endsWith(normalize(`/node_modules/${entryPath}`)),
  );
  const webPlugins = input.options.platform === 'web' ? [narrowReactNativeRequires] : [];
  return expoTransformer.transform({
    ...input,
    src: library ? bundleExports(path, library.names) : input.src,
    plugins: [...input.plugins, ...webPlugins],
  });
}

/** Metro hashes only a library's entry file, which an upgrade or a new name may leave unchanged. */
function getCacheKey(options) {
  const bundles = Object.entries(usedExports).map(([name, { names }]) =>
    bundleExports(name, names),
  );
  return [expoTransformer.getCacheKey(options), narrowReactNativeRequires, ...bundles].join();
}

module.exports = { transform, getCacheKey };
