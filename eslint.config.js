import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import usedExports from './app/bundler/used-exports.json' with { type: 'json' };

const UNTYPED_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'bench/**', 'dev/phone-tests/**', '*.ts'];
const TEXT_PROPS = [
  'label',
  'spokenLabel',
  'title',
  'subtitle',
  'text',
  'detail',
  'hint',
  'placeholder',
  'aria-label',
];
const MISSING_FROM_HERMES = ['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'];
const NOT_BUNDLED_MESSAGE = 'The app bundles only the names in app/bundler/used-exports.json.';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'dev/public',
    'bench/public',
    'e2e/test-results',
    '**/picture-sources.ts',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,cjs}'], rules: { 'no-undef': 'off' } },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.strict], rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: UNTYPED_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['tsconfig.app.json', 'tsconfig.node.json'] } },
  },
  {
    files: ['e2e/**'],
    // Playwright reads a fixture's dependencies from its first parameter, even when it has none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['app/src/**/*.{ts,tsx}', 'domain/src/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_FROM_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        {
          object: 'z',
          allowProperties: ['infer', ...usedExports.zod.names],
          message: NOT_BUNDLED_MESSAGE,
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        // zod is imported as the namespace `z`, which the rule above checks.
        ...Object.entries(usedExports)
          .filter(([name]) => name !== 'zod')
          .map(([name, { names }]) => ({
            name,
            allowImportNames: names,
            allowTypeImports: true,
            message: NOT_BUNDLED_MESSAGE,
          })),
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    plugins: { i18next, 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/] > Literal[value=/[a-z]/i]`,
          message: 'Screen text belongs in the string files.',
        },
      ],
    },
  },
  {
    files: ['app/src/features/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Button', 'Alert'],
          message: 'Use the component in ui/, which carries the theme and requires a spoken label.',
        },
        { name: '@lucide/icons', message: 'Import @lucide/icons/icons/<name>.' },
      ],
    },
  },
);
