const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The working directory is the project root, so `dev/` can use this file too.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('wasm');
// sqlite-wasm names its worker with a bare specifier.
config.resolver.nodeModulesPaths.push(
  dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
);
// A module runs when it is first used rather than at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
