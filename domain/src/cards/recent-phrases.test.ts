import { expect, test } from 'vitest';
import { addRecentPhrase } from './recent-phrases';

test('a repeated phrase moves to the start', () => {
  expect(addRecentPhrase(['Hola', 'más agua'], 'Mas agua')).toEqual(['Mas agua', 'Hola']);
});

test('the thirteenth phrase drops the oldest', () => {
  expect(addRecentPhrase([...'abcdefghijkl'], 'z')).toEqual([...'zabcdefghijk']);
});
