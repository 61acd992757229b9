import { foldText } from '../fold-text';

const MAX_PHRASE_COUNT = 12;

/** Newest first. A phrase that differs only in case, accents or spaces replaces the older one. */
export function addRecentPhrase(phrases: readonly string[], phrase: string): string[] {
  const otherPhrases = phrases.filter((other) => foldText(other) !== foldText(phrase));
  return [phrase, ...otherPhrases].slice(0, MAX_PHRASE_COUNT);
}
