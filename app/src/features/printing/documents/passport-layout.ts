import type { DetailSection } from '@steady/domain/profile/support-details';

// A document runs no script, so it cannot measure itself. These estimates err towards too tall.

const FONT_SIZES_PT = [16, 15, 14, 13, 12, 11, 10];
const MIN_FONT_SIZE_PT = 9;
/** What is left below the header on both A4 and Letter. */
const COLUMN_SIZE_PT = { width: 250, height: 600 };
const CHARACTER_WIDTH_EM = 0.55;
const LINE_HEIGHT_EM = 1.35;
const SECTION_INSET_EM = 3.3;
/** The heading, padding and margin of one section. */
const SECTION_OVERHEAD_EM = 4.4;

export interface PassportLayout {
  fontSizePt: number;
  columns: DetailSection[][];
  fitsOnePage: boolean;
}

function estimateHeightPt(sections: DetailSection[], fontSizePt: number): number {
  const lineLength = (COLUMN_SIZE_PT.width / fontSizePt - SECTION_INSET_EM) / CHARACTER_WIDTH_EM;
  const lineCount = sections
    .flatMap(({ lines }) => lines.flatMap((line) => line.split('\n')))
    .reduce((total, line) => total + Math.max(1, Math.ceil(line.length / lineLength)), 0);
  return (lineCount * LINE_HEIGHT_EM + sections.length * SECTION_OVERHEAD_EM) * fontSizePt;
}

/** Splits `sections`, in order, where the taller of the two columns is shortest. */
function balanceColumns(sections: DetailSection[], fontSizePt: number): PassportLayout {
  let best = { columns: [sections], heightPt: estimateHeightPt(sections, fontSizePt) };
  for (let index = 1; index < sections.length; index++) {
    const columns = [sections.slice(0, index), sections.slice(index)];
    const heightPt = Math.max(...columns.map((column) => estimateHeightPt(column, fontSizePt)));
    if (heightPt <= best.heightPt) best = { columns, heightPt };
  }
  return { fontSizePt, columns: best.columns, fitsOnePage: best.heightPt <= COLUMN_SIZE_PT.height };
}

/** The largest type at which `sections` fit one page. Text is never cut: it goes on a second page. */
export function layOutPassport(sections: DetailSection[]): PassportLayout {
  const layouts = FONT_SIZES_PT.map((fontSizePt) => balanceColumns(sections, fontSizePt));
  return (
    layouts.find(({ fitsOnePage }) => fitsOnePage) ?? balanceColumns(sections, MIN_FONT_SIZE_PT)
  );
}
