import { createSpellingCorrector, splitWords } from '../assistant/spelling';

/**
 * A regular expression over whole words, after `splitWords`. Two shorthands: `stem*` matches any
 * ending, and `a ~ b` allows up to three words between `a` and `b`. A clause ends with `$`.
 */
type Pattern = string;
/** One pattern, or several that must all match, in any order. */
export type Rule = Pattern | Pattern[];

export interface LanguageRules {
  /** Chat abbreviations and short misspellings, with the words that they stand for. */
  abbreviations: Record<string, string>;
  /** Space-separated words whose misspellings are corrected. */
  keywords: string;
  /** Harmless phrases, masked before the rules run. The rest of the message can still match. */
  exceptions: Pattern[];
  rules: Rule[];
}

const CLAUSE_BOUNDARY = /[.,;:?!]+(?:\s|$)|\n/;

/** Rules for cues that mean little alone: they match when two different `cues` are present. */
export function matchAnyTwo(...cues: Pattern[]): Rule[] {
  return cues.slice(0, -1).map((cue, index) => [cue, cues.slice(index + 1).join('|')]);
}

function compilePattern(pattern: Pattern, flags: string): RegExp {
  const source = pattern
    .replaceAll('*', '\\w*')
    .replaceAll(' ~ ', ' (?:\\w+ ){0,3}')
    .replaceAll(' ', '\\s');
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

export function createMatcher({ abbreviations, keywords, exceptions, rules }: LanguageRules) {
  const expansions = new Map(Object.entries(abbreviations));
  const ruleWords = splitWords([...rules.flat(), ...exceptions].join(' '));
  const correctWord = createSpellingCorrector(splitWords(keywords), ruleWords);
  const masks = exceptions.map((pattern) => compilePattern(pattern, 'gm'));
  const conjunctions = rules.map((rule) => [rule].flat().map((part) => compilePattern(part, 'm')));

  function matchClauses(clauses: string[][]): boolean {
    const text = clauses.map((words) => words.join(' ')).join('\n');
    const maskedText = masks.reduce((result, mask) => result.replace(mask, maskPhrase), text);
    return conjunctions.some((parts) => parts.every((part) => part.test(maskedText)));
  }

  return function matchText(text: string): boolean {
    const clauses = text
      .split(CLAUSE_BOUNDARY)
      .map((clause) => splitWords(clause).map((word) => expansions.get(word) ?? word))
      .filter((words) => words.length > 0);
    return matchClauses(clauses) || matchClauses(clauses.map((words) => words.map(correctWord)));
  };
}

/** Words from two clauses are not one phrase: "I cut myself. A piece of glass" stays unmasked. */
function maskPhrase(phrase: string): string {
  return phrase.includes('\n') ? phrase : '_';
}
