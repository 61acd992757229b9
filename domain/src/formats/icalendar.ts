import { compareOccurrences, readCalendarSeries } from '../calendar/read-series';
import { runSync } from '../time/pausable';

export interface ReadCalendarOptions {
  /** ISO dates in `zone`. Both are included. */
  from: string;
  to: string;
  /** The reader's IANA zone. Floating times are read in it. */
  zone: string;
}

export interface CalendarEntry {
  title: string;
  /** An ISO instant, or an ISO date if the event is all-day. */
  start: string;
  place: string;
}

/**
 * The occurrences of an iCalendar file, in time order, without cancelled ones. Pass bytes where
 * they are available: decoding first destroys a character that a line fold splits.
 * Throws a `CalendarError` for a file that is no calendar or exceeds a limit.
 */
export function readCalendar(
  source: string | Uint8Array,
  { from, to, zone }: ReadCalendarOptions,
): { events: CalendarEntry[] } {
  const { series } = runSync(readCalendarSeries(source, { firstDate: from, lastDate: to }, zone));
  const events = series
    .flatMap(({ occurrences }) => occurrences)
    .sort(compareOccurrences)
    .map(({ title, date, start, place }) => ({
      title,
      start: start === null ? date : new Date(start).toISOString().replace('.000Z', 'Z'),
      place,
    }));
  return { events };
}
