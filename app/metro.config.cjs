const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The working directory is the project root, so `dev/` can use this file too.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('wasm');
// sqlite-wasm names its worker with a bare specifier.
config.resolver.extraNodeModules['sqlite3-worker1.mjs'] = join(
  require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  '../sqlite3-worker1.mjs',
);
// A module runs when it is first used rather than at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
config.transformer.babelTransformerPath = require.resolve('./bundler/tree-shaking-transformer.cjs');
config.transformer.minifierPath = require.resolve('./bundler/minifier.cjs');
// The minifier shortens each module's parameters, so Metro need not traverse it again to do so.
config.transformer.optimizationSizeLimit = 0;
// The default leaves one of two cores idle.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
