import { expect, test } from 'vitest';
import { countTags, findTag, listUniqueTags } from './tags';

test('spellings that differ in case or spaces count as one tag', () => {
  expect(countTags(['Noise', 'noise ', 'Crowds', 'NOISE'])).toEqual([
    { tag: 'Noise', count: 3 },
    { tag: 'Crowds', count: 1 },
  ]);
});

test('blank text is not a tag', () => {
  expect(listUniqueTags(['', '  ', 'Noise'])).toEqual(['Noise']);
});

test('text typed without accents finds the tag that has them', () => {
  expect(findTag(['Ruido', 'Autobús'], ' autobus')).toBe('Autobús');
});
