import { expect, test } from 'vitest';
import { en } from './en';
import { lazyEn } from './en/lazy';
import { es } from './es';
import { lazyEs } from './es/lazy';

function listPlaceholders(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{\w+}}/g))].map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('each Spanish string has the placeholders of its English string', () => {
  expect(listPlaceholders({ ...es, ...lazyEs }).sort()).toEqual(
    listPlaceholders({ ...en, ...lazyEn }).sort(),
  );
});
