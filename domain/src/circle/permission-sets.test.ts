import { expect, test } from 'vitest';
import { addPermissions, removePermissions } from './permission-sets';

test('adding a permission adds what it implies', () => {
  expect(addPermissions(['emotions'], ['recordDoses'])).toEqual([
    'health',
    'recordDoses',
    'emotions',
  ]);
});

test('removing a permission removes what implies it', () => {
  expect(removePermissions(['routinesView', 'routinesEdit'], ['routinesView'])).toEqual([]);
});

test('removing an edit permission keeps the view permission', () => {
  expect(removePermissions(['routinesEdit'], ['routinesEdit'])).toEqual(['routinesView']);
});
