import {
  createSpellingCorrector,
  splitWords,
  toPhoneticKey,
} from '@steady/domain/assistant/spelling';
import type { Language } from '@steady/domain/fields';
import { distance } from 'fastest-levenshtein';
import { loadResponseEntries, type ResponseEntry } from './response-files';
import { englishPhrases } from './responses/en/phrases';
import { spanishPhrases } from './responses/es/phrases';

const PHRASES = { en: englishPhrases, es: spanishPhrases };
const MIN_STEM_LENGTH = 3;
const MIN_MISSPELLING_LENGTH = 4;
/** A trigger with more words outscores any trigger with fewer. */
const SCORE_PER_WORD = 100;
/** A trigger that starts with this must be the whole message, apart from filler words. */
const WHOLE_MESSAGE_PREFIX = '=';
/** A trigger that starts with this applies only if no other kind matches. */
const FALLBACK_PREFIX = '?';
/** A shorter word that is one edit from a trigger is usually another word: "paint", "pain". */
const MIN_CORRECTED_LENGTH = 6;

interface EntryMatch {
  entry: ResponseEntry;
  score: number;
}

interface TriggerWord {
  word: string;
  stem: string;
}

export type Catalog = ReturnType<typeof loadCatalog>;

function isNearMiss(word: string, expected: string): boolean {
  if (word.length < MIN_MISSPELLING_LENGTH || word[0] !== expected[0]) return false;
  return distance(word, expected) <= (expected.length >= 7 ? 2 : 1);
}

/** One language's responses, and the matching of messages against their triggers. */
export function loadCatalog(language: Language) {
  const phrases = PHRASES[language];
  const entries = loadResponseEntries(language);
  const allTriggers = [...entries.map(({ triggers }) => triggers), Object.values(phrases.commands)];
  const allTexts = entries.map(({ title, text, steps }) => [
    title,
    text,
    steps.map((step) => [step.title, step.substeps]),
  ]);
  const knownWords = new Set(splitWords([allTriggers, allTexts].join()));
  const correctWord = createSpellingCorrector(splitWords(allTriggers.join()), [...knownWords]);

  function toStem(word: string): string {
    const stem = (phrases.baseForms.get(word) ?? word).replace(phrases.inflection, '');
    const isInflected = stem.length >= MIN_STEM_LENGTH && !phrases.uninflectedWords.includes(word);
    return toPhoneticKey(isInflected ? stem : word);
  }

  // Every message is scored against every trigger, so each trigger is split and stemmed once.
  const wordsByTrigger = new Map<string, TriggerWord[]>();

  function getTriggerWords(trigger: string): TriggerWord[] {
    const cachedWords = wordsByTrigger.get(trigger);
    if (cachedWords) return cachedWords;
    const words = splitWords(trigger).map((word) => ({ word, stem: toStem(word) }));
    wordsByTrigger.set(trigger, words);
    return words;
  }

  /** Returns a function that gives the best score among triggers, or 0 if none matches `text`. */
  function createScorer(text: string) {
    const words = splitWords(text).filter((word) => !phrases.fillerWords.includes(word));
    const corrections = words
      .map(correctWord)
      .filter(({ length }) => length >= MIN_CORRECTED_LENGTH);
    const stems = new Set([...words, ...corrections].map(toStem));
    const unknownWords = words.filter((word) => !knownWords.has(word));

    function scoreTrigger(trigger: string): number {
      const expectedWords = getTriggerWords(trigger);
      if (trigger.startsWith(WHOLE_MESSAGE_PREFIX) && words.length > expectedWords.length) return 0;
      const wordScore = trigger.startsWith(FALLBACK_PREFIX) ? 0 : SCORE_PER_WORD;
      const letterCount = expectedWords.reduce((sum, { word }) => sum + word.length, 0);
      const score = expectedWords.length * wordScore + letterCount;
      const missingWords = expectedWords.filter(({ stem }) => !stems.has(stem));
      if (missingWords.length === 0) return score;
      // Several words together are evidence enough to accept worse misspellings.
      const isMisspelled = ({ word: expected }: TriggerWord) =>
        unknownWords.some((word) => correctWord(word) === expected || isNearMiss(word, expected));
      return expectedWords.length > 1 && missingWords.every(isMisspelled) ? score - 1 : 0;
    }

    return (triggers: string[]) => Math.max(0, ...triggers.map(scoreTrigger));
  }

  function findBestMatch(text: string): EntryMatch | undefined {
    const scoreTriggers = createScorer(text);
    const matches = entries
      .map((entry) => ({ entry, score: scoreTriggers(entry.triggers) }))
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score);
    // A safety entry takes precedence over every other entry and every command.
    const safetyMatch = matches.find(({ entry }) => entry.category === 'safety');
    return safetyMatch ? { ...safetyMatch, score: Infinity } : matches[0];
  }

  const findEntry = (title: string | undefined) => entries.find((entry) => entry.title === title);

  const countKnownWords = (text: string) =>
    splitWords(text).filter((word) => knownWords.has(word)).length;

  return { language, phrases, countKnownWords, createScorer, findBestMatch, findEntry };
}
