import { foldText } from '../fold-text';
import type { RecordOf } from '../records/record';

export type LogEntry = RecordOf<'dailyLog'>;

export interface IndexedLogEntry {
  entry: LogEntry;
  foldedText: string;
}

/** Folds each entry once, so that a keystroke costs only a substring scan. */
export function indexLogEntries(entries: LogEntry[]): IndexedLogEntry[] {
  return entries.map((entry) => ({
    entry,
    foldedText: foldText([entry.text, ...entry.tags].join(' ')),
  }));
}

/** The entries whose text or tags contain every word of `query`, ignoring case and accents. */
export function searchLogEntries(index: IndexedLogEntry[], query: string): LogEntry[] {
  const words = foldText(query).split(' ');
  return index
    .filter(({ foldedText }) => words.every((word) => foldedText.includes(word)))
    .map(({ entry }) => entry);
}
