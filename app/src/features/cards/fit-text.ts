// The size is estimated from glyph widths, since measuring would cost a second layout on each tap.

export const LINE_HEIGHT_RATIO = 1.2;
const FONT_SIZES = [128, 112, 96, 84, 72, 64, 56, 50, 44, 40, 36, 32, 28, 24];
/** Above this size no word may break across lines. */
const MAX_WORD_BREAK_FONT_SIZE = 28;

/** Upper bounds for the bold typeface, in em. */
const SPACE_WIDTH = 0.32;
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[iíjl.,:;!¡'’]/, 0.36],
  [/[frtI]/, 0.46],
  [/[mwMW@%]/, 0.98],
  [/[A-ZÀ-Þ&#]/, 0.78],
  [/[!-\u024f]/, 0.63],
];
/** Other scripts and emoji. */
const WIDE_GLYPH_WIDTH = 1.25;

function estimateWordWidth(word: string): number {
  return [...word].reduce(
    (sum, glyph) =>
      sum + (GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? WIDE_GLYPH_WIDTH),
    0,
  );
}

function countLines(wordWidths: number[], lineWidth: number): number {
  let lineCount = 0;
  let usedWidth = Infinity;
  for (const wordWidth of wordWidths) {
    if (usedWidth + SPACE_WIDTH + wordWidth <= lineWidth) {
      usedWidth += SPACE_WIDTH + wordWidth;
    } else {
      lineCount += Math.floor(wordWidth / lineWidth) + 1;
      usedWidth = wordWidth % lineWidth;
    }
  }
  return lineCount;
}

/** The largest font size at which `text` fits `box`, or `minFontSize` if it has to scroll. */
export function computeFittedFontSize(
  text: string,
  box: { width: number; height: number },
  minFontSize: number,
): number {
  const paragraphs = text.split('\n').map((line) => line.split(' ').map(estimateWordWidth));
  const maxWordWidth = paragraphs.flat().reduce((a, b) => Math.max(a, b));

  function fitsBox(fontSize: number): boolean {
    const lineWidth = box.width / fontSize;
    if (maxWordWidth > lineWidth && fontSize > MAX_WORD_BREAK_FONT_SIZE) return false;
    const lineCount = paragraphs.reduce((sum, widths) => sum + countLines(widths, lineWidth), 0);
    return lineCount * fontSize * LINE_HEIGHT_RATIO <= box.height;
  }
  return Math.max(FONT_SIZES.find(fitsBox) ?? 0, minFontSize);
}
