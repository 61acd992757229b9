import { createSpellingCorrector, splitWords } from '../assistant/spelling';

/**
 * A regular expression over whole words, after `splitWords`. Two shorthands: `stem*` matches any
 * ending, and `a ~ b` allows up to three words between `a` and `b`. A clause ends with `$`.
 */
export type Pattern = string;

export interface LanguageRules {
  /** Chat abbreviations and short misspellings, with the words that they stand for. */
  abbreviations: Record<string, string>;
  /** Space-separated words whose misspellings are corrected. */
  keywords: string;
  /** Harmless phrases, masked before the rules run. The rest of the message can still match. */
  exceptions: Pattern[];
  /** Explicit wording. It counts as a crisis whatever the classifier's score is. */
  statements: Pattern[];
  /** Words that deny a statement directly after them. The classifier then decides alone. */
  denial: RegExp;
  /** Wording that often signals a crisis. A match is one feature of the classifier. */
  cues: Pattern[];
}

export type RuleKind = 'statements' | 'cues';

const CLAUSE_BOUNDARY = /[.,;:?!](?:\s|$)|\n/;

function compilePattern(pattern: Pattern, flags: string, prefix = ''): RegExp {
  const source = pattern
    .replaceAll('*', '\\w*')
    .replaceAll(' ~ ', ' (?:\\w+ ){0,3}')
    .replaceAll(' ', '\\s');
  return new RegExp(`\\b${prefix}(?:${source})\\b`, flags);
}

export function createMatcher(rules: LanguageRules) {
  const { abbreviations, keywords, exceptions, statements, denial, cues } = rules;
  const expansions = new Map(Object.entries(abbreviations));
  const ruleWords = splitWords([...statements, ...cues, ...exceptions].join(' '));
  const correctWord = createSpellingCorrector(splitWords(keywords), ruleWords);
  const masks = exceptions.map((pattern) => compilePattern(pattern, 'gm'));
  const expressions = {
    statements: statements.map((pattern) => compilePattern(pattern, 'm', `(?<!${denial.source})`)),
    cues: cues.map((pattern) => compilePattern(pattern, 'm')),
  };

  function matchClauses(kind: RuleKind, clauses: string[][]): boolean {
    const text = clauses.map((words) => words.join(' ')).join('\n');
    const maskedText = masks.reduce((result, mask) => result.replace(mask, maskPhrase), text);
    return expressions[kind].some((expression) => expression.test(maskedText));
  }

  return function matchText(kind: RuleKind, text: string): boolean {
    const clauses = text
      .split(CLAUSE_BOUNDARY)
      .map((clause) => splitWords(clause).map((word) => expansions.get(word) ?? word))
      .filter((words) => words.length > 0);
    const correctedClauses = clauses.map((words) => words.map(correctWord));
    return matchClauses(kind, clauses) || matchClauses(kind, correctedClauses);
  };
}

/** Words from two clauses are not one phrase: "I cut myself. A piece of glass" stays unmasked. */
function maskPhrase(phrase: string): string {
  return phrase.includes('\n') ? phrase : '_';
}
