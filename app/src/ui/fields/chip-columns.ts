const AVERAGE_GLYPH_WIDTH = 8.5;
/** A chip's padding and the gap after it. */
const CHIP_SPACING = 36;
/** Keeps a chip at least 48 dp wide, also inside a panel's padding. */
const MIN_COLUMN_WIDTH = 64;

/** How many chips go in each row, so that the rows are about equally full. */
export function countChipColumns(labels: string[], rowWidth: number, textScale: number): number {
  const averageLength = labels.join('').length / Math.max(labels.length, 1);
  const textWidth = averageLength * AVERAGE_GLYPH_WIDTH * textScale;
  const chipWidth = Math.max(textWidth + CHIP_SPACING, MIN_COLUMN_WIDTH);
  const maxColumnCount = Math.max(Math.floor(rowWidth / chipWidth), 1);
  return Math.ceil(labels.length / Math.ceil(labels.length / maxColumnCount)) || 1;
}
