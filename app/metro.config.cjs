const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The working directory is the project root, so `dev/` can use this file too.
const config = getDefaultConfig(process.cwd());
config.resolver.assetExts.push('wasm');
// sqlite-wasm names its worker with a bare specifier.
config.resolver.nodeModulesPaths.push(
  dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
);

module.exports = config;
