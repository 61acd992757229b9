import { englishRules } from './en';
import { spanishRules } from './es';
import { createMatcher, type RuleKind } from './matcher';

let matchers: ReturnType<typeof createMatcher>[] | undefined;

/** Whether a rule of `kind` matches `text` in either language. Rules are compiled on first use. */
export function matchesRules(kind: RuleKind, text: string): boolean {
  matchers ??= [englishRules, spanishRules].map(createMatcher);
  return matchers.some((matchText) => matchText(kind, text));
}
