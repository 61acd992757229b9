/** These ship only ES modules or untranspiled source, so they must be transformed. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@lucide',
  '@sentry/react-native',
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
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/phone-tests/suite.ts'],
    transform: {
      '\\.m?[jt]sx?$': ['<rootDir>/phone-tests/transformer.cjs', { platform }],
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
