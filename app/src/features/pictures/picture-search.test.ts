import { expect, test } from 'vitest';
import { PICTURE_NAMES } from './picture-names';
import { listPictures, PICTURE_CATEGORIES, searchPictures } from './picture-search';

test('the categories list each bundled picture once', () => {
  const pictures = PICTURE_CATEGORIES.flatMap((category) => listPictures(category, 'en'));
  expect(pictures.map(({ name }) => name).sort()).toEqual([...PICTURE_NAMES].sort());
});

test.each([
  ['Brush my teeth', 'en', 'Toothbrush'],
  ['headph', 'en', 'Headphones'],
  ['apples', 'en', 'Apple'],
  ['TV', 'en', 'TV'],
  [' PLATANO ', 'es', 'Plátano'],
  ['no', 'es', 'No'],
  ['ducha', 'en', 'Shower'],
  ['shower', 'es', 'Ducha'],
])('"%s" in %s finds %s first', (query, language, expectedLabel) => {
  expect(searchPictures(query, language)[0].label).toBe(expectedLabel);
});

test('a query with no letters finds nothing', () => {
  expect(searchPictures('(*', 'en')).toEqual([]);
});
