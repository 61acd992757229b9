import { expect, test } from 'vitest';
import { en } from './en';
import { es } from './es';

function listPlaceholders(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{\w+}}/g))].map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('each Spanish string has the placeholders of its English string', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});
