export interface ChartDay {
  date: string;
  /** Null is a gap: no bar is drawn, where a zero draws a thin one. */
  value: number | null;
  /** A few characters above the bar. */
  label: string;
  /** The value in words, with its counts, for the table. */
  description: string;
}

export const NO_VALUE_LABEL = '—';
/** The height of the tallest bar. */
export const BAR_HEIGHT = 100;
/** The length of the bar for a zero. */
export const MIN_BAR_LENGTH = 3;
