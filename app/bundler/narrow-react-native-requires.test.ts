import { transformSync } from '@babel/core';
import { expect, test } from 'vitest';
import narrowReactNativeRequires from './narrow-react-native-requires.cjs';

function transformUse(expression) {
  const source = `const native = require('react-native');\n${expression};`;
  return transformSync(source, { configFile: false, plugins: [narrowReactNativeRequires] }).code;
}

test('a component is required on its own', () => {
  expect(transformUse('native.View')).toBe(
    "require('react-native-web/dist/exports/View').default;",
  );
});

test.each(['native.PlatformColor', 'native[name]', 'register(native)'])(
  '%s keeps the whole package',
  (expression) => {
    expect(transformUse(expression)).toContain("const native = require('react-native');");
  },
);
