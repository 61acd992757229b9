import { expect, test } from 'vitest';
import { chooseLanguageTag } from './language-tag';

test.each([
  ["the user's accent", ['es-MX'], ['es-ES', 'es-MX'], 'es-MX'],
  ['the default for an unsupported accent', ['es-GB'], ['es-MX', 'es-ES'], 'es-ES'],
  ['the only installed model', ['en-GB'], ['en-GB', 'es-US'], 'es-US'],
  ['the default if support is unknown', ['en-GB'], [], 'es-ES'],
])('recognition uses %s', (_name, userTags, supportedTags, expected) => {
  expect(chooseLanguageTag('es', userTags, supportedTags)).toBe(expected);
});
