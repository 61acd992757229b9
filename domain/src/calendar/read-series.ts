import { DAY_MS } from '../time/clock';
import { addDays, type Period } from '../time/local-date';
import type { Pausable } from '../time/pausable';
import { getLocalDate, resolveWallTime } from '../time/zone';
import { getText, listChildren, parseCalendars, type Component } from './components';
import { toWallDate } from './date-values';
import { getInstant, readEvent, type EventDetails } from './events';
import { CalendarError, createOccurrenceLimitError, MAX_OCCURRENCE_COUNT } from './limits';
import { expandSeries, groupEvents, type EventSeries, type SeriesInstance } from './series';
import { createIanaResolver, createZoneFinder } from './zones';

export interface CalendarOccurrence extends EventDetails {
  key: string;
  /** In the reader's zone, unless it is all-day. */
  date: string;
  /** Null if it is all-day. */
  start: number | null;
}

export interface CalendarSeries {
  uid: string;
  /** False if the file only changes single occurrences, so it says nothing about the others. */
  isComplete: boolean;
  /** Its times were read as if they were in the reader's zone. */
  hasUnknownZone: boolean;
  /** In time order. */
  occurrences: CalendarOccurrence[];
  /** The occurrences that the file cancels or puts outside the period. */
  absentKeys: string[];
}

export interface CalendarContents {
  series: CalendarSeries[];
  /** Events that were left out because their date or repeat rule is malformed. */
  unreadableCount: number;
}

/** Two zones' clocks differ by at most 26 hours. */
const ZONE_MARGIN_MS = 2 * DAY_MS;

type Dated = Pick<CalendarOccurrence, 'date' | 'start'>;

export function compareOccurrences(a: Dated, b: Dated): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return (a.start ?? 0) - (b.start ?? 0);
}

/** Reads the occurrences that start in `period`, as dated in `zone`. Throws a `CalendarError`. */
export function* readCalendarSeries(
  source: string | Uint8Array,
  period: Period,
  zone: string,
): Pausable<CalendarContents> {
  const periodStart = resolveWallTime(period.firstDate, '00:00', zone);
  const periodEnd = resolveWallTime(addDays(period.lastDate, 1), '00:00', zone);
  const range = { fromWallMs: periodStart - ZONE_MARGIN_MS, toWallMs: periodEnd + ZONE_MARGIN_MS };
  let unreadableCount = 0;
  let occurrenceCount = 0;

  /** One malformed event does not block the others, but an exceeded limit refuses the file. */
  function* mapReadable<Item, Result>(
    items: Item[],
    readItem: (item: Item) => Result,
  ): Pausable<Result[]> {
    const results: Result[] = [];
    for (const item of items) {
      try {
        results.push(readItem(item));
      } catch (error) {
        if (error instanceof CalendarError) throw error;
        unreadableCount += 1;
      }
      yield;
    }
    return results;
  }

  function listEventSources(calendar: Component) {
    const context = {
      findZone: createZoneFinder(calendar, range.toWallMs),
      resolveLocalInstant: createIanaResolver(zone),
      isCancellation: getText(calendar, 'METHOD').toUpperCase() === 'CANCEL',
    };
    return listChildren(calendar, 'VEVENT').map((component) => ({ component, context }));
  }

  function toOccurrence({ key, start: time, event }: SeriesInstance): CalendarOccurrence | null {
    if (!time) return null;
    if (time.isDate) {
      const date = toWallDate(time.wallMs);
      const isInPeriod = date >= period.firstDate && date <= period.lastDate;
      return isInPeriod ? { ...event.details, key, date, start: null } : null;
    }
    const start = getInstant(time);
    const isInPeriod = start >= periodStart && start < periodEnd;
    return isInPeriod ? { ...event.details, key, date: getLocalDate(start, zone), start } : null;
  }

  function readSeries(series: EventSeries): CalendarSeries {
    const instances = expandSeries(series, range);
    const occurrences = instances.flatMap((instance) => toOccurrence(instance) ?? []);
    occurrenceCount += occurrences.length;
    if (occurrenceCount > MAX_OCCURRENCE_COUNT) throw createOccurrenceLimitError();
    const presentKeys = new Set(occurrences.map(({ key }) => key));
    return {
      uid: series.uid,
      isComplete: series.master !== null,
      hasUnknownZone: instances.some(({ event }) => event.hasUnknownZone),
      occurrences: occurrences.sort(compareOccurrences),
      absentKeys: instances.map(({ key }) => key).filter((key) => !presentKeys.has(key)),
    };
  }

  const sources = yield* mapReadable(yield* parseCalendars(source), listEventSources);
  const events = yield* mapReadable(sources.flat(), ({ component, context }) =>
    readEvent(component, context),
  );
  const series = yield* mapReadable(groupEvents(events), readSeries);
  return { series, unreadableCount };
}
