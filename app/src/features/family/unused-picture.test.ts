import { expect, test } from 'vitest';
import { findUnusedPicture } from './unused-picture';

test.each([
  [['panda'], 'fox'],
  [['fox', 'turtle'], 'panda'],
])('beside %j, a new profile gets %s', (names, expected) => {
  const people = names.map((name) => ({ picture: { kind: 'bundled', name } }));
  expect(findUnusedPicture([{ picture: null }, ...people])).toBe(expected);
});
