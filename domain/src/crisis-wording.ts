import { englishRules } from './crisis-rules/en';
import { createMatcher } from './crisis-rules/matcher';
import { spanishRules } from './crisis-rules/es';

const matchers = [englishRules, spanishRules].map(createMatcher);

/**
 * Whether `text` may be about suicide, self-harm, an overdose, abuse, danger or being lost, in
 * English or Spanish. A match only offers help, so the rules favor recall over precision.
 */
export function matchesCrisisWording(text: string): boolean {
  return matchers.some((matchText) => matchText(text));
}
