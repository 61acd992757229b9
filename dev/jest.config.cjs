/** These ship only ES modules or untranspiled source, so they must be transformed. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@lucide',
  'gifted-charts-core',
  'p-limit',
  'yocto-queue',
  '@scure',
  '@noble',
];

function defineProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Jest accepts this option only at the top level.
  delete preset.watchPlugins;
  const assetTransforms = Object.entries(preset.transform).filter(
    ([, transformer]) => !String(transformer).includes('babel-jest'),
  );
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  };
  const esbuildOptions = {
    format: 'cjs',
    target: 'node20',
    jsx: 'automatic',
    // Turns `import()` into `require`. Otherwise a lazy route never loads.
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
  };
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/phone-tests/suite.ts'],
    transform: {
      // React Native is written in Flow, which esbuild cannot parse.
      '/node_modules/@?react-native/.+\\.js$': ['babel-jest', babelOptions],
      '\\.m?[jt]sx?$': ['<rootDir>/phone-tests/esbuild-transformer.cjs', esbuildOptions],
      ...Object.fromEntries(assetTransforms),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // The presets' native mocks would otherwise retain every rendered tree.
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/phone-tests/setup.ts'],
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  // The second preset then reuses the first one's compiled modules.
  maxWorkers: 1,
  testTimeout: 120_000,
};
