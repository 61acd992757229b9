import { expect, test } from 'vitest';
import { createConceptTagger } from './concept-tagger';

const tagWords = createConceptTagger(
  { filler: 'the', ending: 'over', excess: 'over_the_limit', weapon: 'aguja razor*' },
  ['agua'],
);

test('prefers the longest phrase', () => {
  expect(tagWords(['over', 'the', 'limit']).concepts).toEqual(['excess']);
});

test('a stem matches any ending of one word', () => {
  expect(tagWords(['razors', 'over']).concepts).toEqual(['weapon', 'ending']);
});

test('drops filler words and marks unknown ones', () => {
  expect(tagWords(['the', 'garden']).concepts).toEqual(['other']);
});

test('corrects a misspelled term', () => {
  expect(tagWords(['agjua'])).toEqual({ words: ['aguja'], concepts: ['weapon'] });
});

test('does not correct a known word', () => {
  expect(tagWords(['agua'])).toEqual({ words: ['agua'], concepts: ['other'] });
});
