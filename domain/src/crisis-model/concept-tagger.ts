import { createSpellingCorrector } from '../assistant/spelling';

const MAX_PHRASE_WORD_COUNT = 3;
const MIN_STEM_LENGTH = 3;
const MAX_STEM_LENGTH = 16;
/** With so many terms, a shorter word is often one letter from one: "contar" and "cortar". */
const MIN_SUBSTITUTION_LENGTH = 8;
/** 6 to 99: more tablets than a usual dose. */
const LARGE_COUNT = /^([6-9]|[1-9]\d)$/;

export interface TaggedWords {
  /** The input, with misspelled terms corrected. */
  words: string[];
  /** In order. A word outside the lexicon is `other`, and `filler` words are dropped. */
  concepts: string[];
}

/** `knownWords` are never treated as misspelled terms: "agua" is not "aguja". */
export function createConceptTagger(termsByConcept: Record<string, string>, knownWords: string[]) {
  const conceptByTerm = new Map(
    Object.entries(termsByConcept).flatMap(([concept, terms]) =>
      terms.split(/\s+/).map((term) => [term, concept] as const),
    ),
  );

  /** By the exact term, else by its longest stem. */
  function findConcept(term: string): string | undefined {
    let concept = LARGE_COUNT.test(term) ? 'count' : conceptByTerm.get(term);
    // A stem must reach into the last word, or `abus*` would match the phrase "abuse_at_home".
    const minLength = Math.max(MIN_STEM_LENGTH, term.lastIndexOf('_') + 2);
    const maxLength = Math.min(MAX_STEM_LENGTH, term.length);
    for (let length = maxLength; !concept && length >= minLength; length -= 1) {
      concept = conceptByTerm.get(`${term.slice(0, length)}*`);
    }
    return concept;
  }

  function matchLongestTerm(words: string[]): { concept: string; wordCount: number } {
    for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
      const concept = findConcept(words.slice(0, wordCount).join('_'));
      if (concept) return { concept, wordCount };
    }
    return { concept: 'other', wordCount: 1 };
  }

  const singleWordTerms = [...conceptByTerm.keys()].filter((term) => !/[_*]/.test(term));
  const keywords = [...singleWordTerms, ...knownWords.filter(findConcept)];
  const correctWord = createSpellingCorrector(
    [...new Set(keywords)],
    knownWords,
    MIN_SUBSTITUTION_LENGTH,
  );

  return function tagWords(typedWords: string[]): TaggedWords {
    const words = typedWords.map((word) => (findConcept(word) ? word : correctWord(word)));
    const concepts: string[] = [];
    let index = 0;
    while (index < words.length) {
      const match = matchLongestTerm(words.slice(index, index + MAX_PHRASE_WORD_COUNT));
      if (match.concept !== 'filler') concepts.push(match.concept);
      index += match.wordCount;
    }
    return { words, concepts };
  };
}
