import { expect, test } from 'vitest';
import { countChipColumns } from './chip-columns';

const LABELS = ['Standard', 'Large', 'Larger', 'Largest'];

test('chips that fit share one row', () => {
  expect(countChipColumns(LABELS, 648, 1)).toBe(4);
});

test('four chips wrap as two and two, not three and one', () => {
  expect(countChipColumns(LABELS, 358, 1)).toBe(2);
});

test('a chip wider than rowWidth gets a row of its own', () => {
  expect(countChipColumns(LABELS, 100, 2)).toBe(1);
});
