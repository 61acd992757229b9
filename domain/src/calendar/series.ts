import { compareKeys } from '../compare-keys';
import { groupBy } from '../group-by';
import { DAY_MS } from '../time/clock';
import { toWallDate } from './date-values';
import { getInstant, type CalendarEvent, type EventTime } from './events';
import { createOccurrenceLimitError, MAX_OCCURRENCE_COUNT } from './limits';
import { expandRule, type WallRange } from './recurrence';

/** The events that share a UID. An emailed change to one occurrence has no `master`. */
export interface EventSeries {
  uid: string;
  master: CalendarEvent | null;
  /** Oldest version first. */
  overrides: CalendarEvent[];
}

export interface SeriesInstance {
  /** Names the occurrence in its series by its original start. Empty for a single event. */
  key: string;
  /** Null if the occurrence is cancelled. */
  start: EventTime | null;
  event: CalendarEvent;
}

function compareVersions(a: CalendarEvent, b: CalendarEvent): number {
  return a.sequence - b.sequence || compareKeys(a.lastModified, b.lastModified);
}

export function groupEvents(events: CalendarEvent[]): EventSeries[] {
  return [...groupBy(events, ({ uid }) => uid)].flatMap(([uid, versions]): EventSeries[] => {
    versions.sort(compareVersions);
    const overrides = versions.filter(({ recurrenceId }) => recurrenceId !== null);
    const masters = versions.filter(({ recurrenceId }) => recurrenceId === null);
    const newest = masters.at(-1) ?? null;
    const tiedMasters = masters.filter((master) => newest && compareVersions(master, newest) === 0);
    const masterByStart = new Map(tiedMasters.map((master) => [master.start?.wallMs, master]));
    if (masterByStart.size <= 1 || overrides.length > 0)
      return [{ uid, master: newest, overrides }];
    // Some booking systems give every event the same UID.
    return [...masterByStart].map(([wallMs, master]) => ({
      uid: `${uid}/${wallMs}`,
      master,
      overrides,
    }));
  });
}

function getKey(time: EventTime, isAllDay: boolean): string {
  if (!isAllDay) return String(getInstant(time));
  // Exchange names an all-day occurrence by its local midnight, sometimes converted to UTC.
  return toWallDate(time.zoneName === 'UTC' ? time.wallMs + DAY_MS / 2 : time.wallMs);
}

/** The starts that `master` generates, by key, before exclusions and overrides. */
function listOriginalStarts(master: CalendarEvent, range: WallRange): Map<string, EventTime> {
  const { start, rules, extraTimes } = master;
  if (!start) return new Map();
  const wallTimes = new Set([start.wallMs]);
  for (const rule of rules) {
    for (const wallMs of expandRule(rule, start.wallMs, range, start.resolveInstant))
      wallTimes.add(wallMs);
    if (wallTimes.size + extraTimes.length > MAX_OCCURRENCE_COUNT)
      throw createOccurrenceLimitError();
  }
  const timeOfDayMs = start.wallMs - Date.parse(toWallDate(start.wallMs));
  const starts = [
    ...[...wallTimes].map((wallMs) => ({ ...start, wallMs })),
    ...extraTimes.map((time) =>
      time.isDate ? { ...start, wallMs: time.wallMs + timeOfDayMs } : time,
    ),
  ];
  return new Map(starts.map((time) => [getKey(time, start.isDate), time]));
}

/** Returns a function that finds the occurrences that an EXDATE or a RECURRENCE-ID refers to. */
function createKeyFinder(starts: Map<string, EventTime>, isAllDay: boolean) {
  const startsByDate = groupBy(starts, ([, { wallMs }]) => toWallDate(wallMs));
  return (reference: EventTime, matchesWholeDay: boolean): string[] => {
    const key = getKey(reference, isAllDay);
    if (starts.has(key) || !matchesWholeDay) return [key];
    const sameDayKeys = (startsByDate.get(toWallDate(reference.wallMs)) ?? []).map(
      ([dayKey]) => dayKey,
    );
    const isUnambiguous = reference.isDate ? sameDayKeys.length > 0 : sameDayKeys.length === 1;
    return isUnambiguous ? sameDayKeys : [key];
  };
}

/** How far a THISANDFUTURE override moves the later occurrences on the clock. */
function getShiftMs({ start, recurrenceId, overridesLaterOccurrences }: CalendarEvent): number {
  if (!start || !recurrenceId || !overridesLaterOccurrences) return 0;
  if (start.zoneName === recurrenceId.zoneName) return start.wallMs - recurrenceId.wallMs;
  return getInstant(start) - getInstant(recurrenceId);
}

/** Every occurrence of `series` inside `range`, and possibly some outside it. */
export function expandSeries(
  { master, overrides }: EventSeries,
  range: WallRange,
): SeriesInstance[] {
  if (master?.isCancelled) return [];
  if (master && master.rules.length + master.extraTimes.length + overrides.length === 0) {
    return [{ key: '', start: master.start, event: master }];
  }

  const marginMs = overrides.reduce(
    (max, override) => Math.max(max, Math.abs(getShiftMs(override))),
    0,
  );
  const widenedRange = {
    fromWallMs: range.fromWallMs - marginMs,
    toWallMs: range.toWallMs + marginMs,
  };
  const starts = master ? listOriginalStarts(master, widenedRange) : new Map<string, EventTime>();
  const firstEvent = master ?? overrides[0];
  const findKeys = createKeyFinder(
    starts,
    !!(firstEvent?.start ?? firstEvent?.recurrenceId)?.isDate,
  );

  const instances = new Map<string, SeriesInstance>();
  const setInstance = (key: string, start: EventTime | null, event: CalendarEvent) =>
    instances.set(key, { key, start: event.isCancelled ? null : start, event });

  if (master) {
    for (const [key, start] of starts) setInstance(key, start, master);
    const excludedKeys = master.excludedTimes.flatMap((time) => findKeys(time, !time.zoneName));
    for (const key of excludedKeys) instances.delete(key);
  }

  const timedOverrides = overrides.flatMap((event) =>
    event.recurrenceId ? { event, original: event.recurrenceId } : [],
  );
  const rangeOverrides = timedOverrides
    .filter(({ event }) => event.overridesLaterOccurrences)
    .sort((a, b) => a.original.wallMs - b.original.wallMs);
  for (const { event, original } of rangeOverrides) {
    const fromInstant = getInstant(original);
    const shiftMs = getShiftMs(event);
    for (const [key, start] of starts) {
      if (!instances.has(key) || getInstant(start) < fromInstant) continue;
      setInstance(key, { ...start, wallMs: start.wallMs + shiftMs }, event);
    }
  }
  for (const { event, original } of timedOverrides) {
    const [key = ''] = findKeys(original, true);
    setInstance(key, event.start, event);
  }
  return [...instances.values()];
}
