import type { Line, Word } from 'tesseract.js';

/** On Tesseract's scale of 0 to 100. Handwriting and upside-down print score below this. */
const MIN_PAGE_CONFIDENCE = 78;
const MIN_LINE_CONFIDENCE = 55;
const PARAGRAPH_GAP_RATIO = 1.5;
const CONTENT_WORD = /[\p{L}\d]{3}|\d[:.]\d\d/u;
const LIST_MARKER = /^(\d{1,2}[.),]|[•*«»+e-])$/;

/** Weighted by length, so noise that is read as short words has little weight. */
function getMeanConfidence(words: Word[]): number {
  const characterCount = words.reduce((sum, { text }) => sum + text.length, 0);
  const total = words.reduce((sum, { text, confidence }) => sum + text.length * confidence, 0);
  return total / Math.max(characterCount, 1);
}

/** A page's edge is read as spurious characters, far from the words of their line. */
function dropOutlierWords(words: Word[]): Word[] {
  const contentWords = words.filter(({ text }) => CONTENT_WORD.test(text));
  const maxGap = Math.max(...contentWords.map(({ bbox }) => bbox.y1 - bbox.y0));
  const clusters: Word[][] = [];
  for (const [index, word] of words.entries()) {
    const gap = word.bbox.x0 - (words[index - 1]?.bbox.x1 ?? -Infinity);
    if (gap > maxGap) clusters.push([]);
    clusters.at(-1)?.push(word);
  }
  const hasContent = clusters.map((cluster) => cluster.some((word) => contentWords.includes(word)));
  const firstIndex = hasContent.indexOf(true);
  const marker = clusters[firstIndex - 1]?.slice(-1).filter(({ text }) => LIST_MARKER.test(text));
  return [marker ?? [], ...clusters.slice(firstIndex, hasContent.lastIndexOf(true) + 1)]
    .flat()
    .filter(({ text }) => text !== '|');
}

/** The text of recognized lines, with blank lines between paragraphs. Empty if it is unreliable. */
export function assembleText(recognizedLines: Line[]): string {
  const cleanLines = recognizedLines.map((line) => ({
    ...line,
    words: dropOutlierWords(line.words),
  }));
  if (getMeanConfidence(cleanLines.flatMap(({ words }) => words)) < MIN_PAGE_CONFIDENCE) return '';

  const lines = cleanLines.filter(({ words }) => getMeanConfidence(words) >= MIN_LINE_CONFIDENCE);
  const gaps = lines.map(
    ({ baseline }, index) => baseline.y0 - (lines[index - 1]?.baseline.y0 ?? -Infinity),
  );
  const paragraphGap = Math.min(...gaps) * PARAGRAPH_GAP_RATIO;
  return lines
    .map(({ words }) => words.map(({ text }) => text).join(' '))
    .map((text, index) => ((gaps[index] ?? 0) > paragraphGap ? `\n${text}` : text))
    .join('\n')
    .trim();
}
