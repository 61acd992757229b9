const { join } = require('node:path');

/** These ship only ES modules or untranspiled source, so Babel must transform them. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'gifted-charts-core',
  'temporal-',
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
    // Without it, a lazy route never loads.
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/phone-tests/**/*.test.tsx'],
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', babelOptions],
      ...Object.fromEntries(assetTransforms),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: [join(__dirname, 'phone-tests/setup.ts')],
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  testTimeout: 120_000,
};
