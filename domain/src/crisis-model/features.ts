import { splitWords, toPhoneticKey } from '../assistant/spelling';
import { matchesRules } from '../crisis-rules';
import type { Language } from '../fields';
import { createConceptTagger } from './concept-tagger';
import { ENGLISH_CONCEPTS, type Concept } from './concepts-en';
import { SPANISH_CONCEPTS } from './concepts-es';

/** Values by feature name, scaled to a norm below 1. Names contain no spaces. */
export type FeatureVector = Map<string, number>;
/** The space-separated words of the training corpus. */
export type Vocabulary = Record<Language, string>;

const HARMLESS_CONCEPTS = new Set<string>([
  'humor',
  'reassurance',
  'usual',
  'leisure',
  'food',
  'chore',
  'learning',
  'thing',
  'animal',
  'sensation',
] satisfies Concept[]);
const STEM_LENGTH = 5;
const MAX_STEM_PAIR_DISTANCE = 3;
const CHARACTER_GRAM_LENGTH = 4;
const MAX_HARMLESS_COUNT = 3;
/** Added to the squared norm, so that scaling does not inflate a message of one or two words. */
const NORM_OFFSET = 40;

/** Ordered pairs of `items` that are at most `maxDistance` apart. */
function listPairs(items: string[], maxDistance: number): string[] {
  return items.flatMap((first, index) =>
    items.slice(index + 1, index + 1 + maxDistance).map((second) => `${first}_${second}`),
  );
}

function listBigrams(items: string[]): string[] {
  return listPairs(['^', ...items, '$'], 1);
}

function listCharacterGrams(word: string): string[] {
  const text = `^${word}$`;
  return Array.from({ length: text.length - CHARACTER_GRAM_LENGTH + 1 }, (_, index) =>
    text.slice(index, index + CHARACTER_GRAM_LENGTH),
  );
}

/** A larger `value` regularizes a group less, so general features outweigh single words. */
function listFeatureGroups(words: string[], concepts: string[], hasCue: boolean) {
  const keys = words.map(toPhoneticKey);
  const stems = keys.map((key) => key.slice(0, STEM_LENGTH));
  const knownConcepts = concepts.filter((concept) => concept !== 'other');
  const replaceHarmless = (items: string[], replacement: string) =>
    items.map((concept) => (HARMLESS_CONCEPTS.has(concept) ? replacement : concept));
  const topics = [...new Set(replaceHarmless(knownConcepts, 'harmless'))].sort();
  const harmlessOrdinals = concepts
    .filter((concept) => HARMLESS_CONCEPTS.has(concept))
    .slice(0, MAX_HARMLESS_COUNT)
    .map((_concept, index) => String(index + 1));

  return [
    { prefix: 'w', value: 1, names: keys },
    { prefix: 'b', value: 1, names: listBigrams(keys) },
    { prefix: 's', value: 0.6, names: listPairs(stems, MAX_STEM_PAIR_DISTANCE) },
    { prefix: 'g', value: 0.5, names: keys.flatMap(listCharacterGrams) },
    { prefix: 'c', value: 1.5, names: knownConcepts },
    { prefix: 'cp', value: 1, names: listPairs(topics, topics.length) },
    { prefix: 'cb', value: 1, names: listBigrams(replaceHarmless(concepts, 'other')) },
    { prefix: 'harmless', value: 2, names: harmlessOrdinals },
    { prefix: 'cue', value: 2, names: hasCue ? ['match'] : [] },
  ];
}

/** Training and classification share this function: run `npm run train:crisis` after a change. */
export function createFeatureExtractor(vocabulary: Vocabulary) {
  const englishWords = new Set(vocabulary.en.split(' '));
  const spanishWords = new Set(vocabulary.es.split(' '));
  const tagEnglish = createConceptTagger(ENGLISH_CONCEPTS, [...englishWords]);
  const tagSpanish = createConceptTagger(SPANISH_CONCEPTS, [...spanishWords]);

  return function extractFeatures(text: string): FeatureVector {
    const typedWords = splitWords(text);
    const countWordsIn = (known: Set<string>) =>
      typedWords.filter((word) => known.has(word)).length;
    const isSpanish = countWordsIn(spanishWords) > countWordsIn(englishWords);
    const { words, concepts } = isSpanish ? tagSpanish(typedWords) : tagEnglish(typedWords);

    const entries = listFeatureGroups(words, concepts, matchesRules('cues', text)).flatMap(
      ({ prefix, value, names }) =>
        [...new Set(names)].map((name) => ({ name: `${prefix}:${name}`, value })),
    );
    const norm = Math.sqrt(entries.reduce((sum, { value }) => sum + value * value, NORM_OFFSET));
    return new Map(entries.map(({ name, value }) => [name, value / norm]));
  };
}
