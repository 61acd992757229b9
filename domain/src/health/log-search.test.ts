import { expect, test } from 'vitest';
import { indexLogEntries, searchLogEntries } from './log-search';

const index = indexLogEntries([
  { id: 'migraine', text: 'Migraña después del CAFÉ', tags: ['Dolor'] },
  { id: 'sleep', text: 'Dormí bien (8 h)', tags: ['Sueño'] },
]);

test.each([
  ['ignores case and accents', 'cafe', ['migraine']],
  ['matches tags', 'SUENO', ['sleep']],
  ['matches words in any order', 'dolor  migrana', ['migraine']],
  ['requires every word', 'café bien', []],
  ['treats punctuation as text', '(8', ['sleep']],
  ['returns everything for an empty query', '', ['migraine', 'sleep']],
])('search %s', (_name, query, expectedIds) => {
  expect(searchLogEntries(index, query).map(({ id }) => id)).toEqual(expectedIds);
});
