/** A sentence end, then any space. Each pattern is greedy, so it matches up to the last one. */
const BREAK_PATTERNS = [/^[^]*(?:[.!?…]\s|\n)/, /^[^]*\s/];

function findBreakIndex(text: string, maxLength: number): number {
  if (text.length <= maxLength) return text.length;
  for (const pattern of BREAK_PATTERNS) {
    const match = pattern.exec(text.slice(0, maxLength + 1));
    if (match) return match[0].length;
  }
  return maxLength;
}

/** Splits `text` into chunks of at most `maxLength`, between sentences where it can. */
export function splitSpokenText(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainder = text.trim();
  while (remainder) {
    const breakIndex = findBreakIndex(remainder, maxLength);
    chunks.push(remainder.slice(0, breakIndex).trim());
    remainder = remainder.slice(breakIndex).trim();
  }
  return chunks;
}
