const CLAUSE_BOUNDARY = /[.,;?!]\s|\n/;
const MIN_WORD_COUNT = 3;
const MAX_WORD_COUNT = 12;
const WINDOW_STEP = MAX_WORD_COUNT / 2;

/** The clauses of `text`, with overlapping windows in place of a long or unpunctuated one. */
export function splitSegments(text: string): string[] {
  return text.split(CLAUSE_BOUNDARY).flatMap((clause) => {
    const words = clause.trim().split(/\s+/);
    if (words.length < MIN_WORD_COUNT) return [];
    const lastStart = Math.max(0, words.length - MAX_WORD_COUNT);
    return Array.from({ length: Math.ceil(lastStart / WINDOW_STEP) + 1 }, (_, index) => {
      const start = Math.min(index * WINDOW_STEP, lastStart);
      return words.slice(start, start + MAX_WORD_COUNT).join(' ');
    });
  });
}
