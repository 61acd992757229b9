import ICAL from 'ical.js';
import { MINUTE_MS } from '../time/clock';
import { getText, listChildren, listProperties, type Component } from './components';
import { listDateValues, type DateValue } from './date-values';
import type { ResolveInstant } from './recurrence';
import type { FindZone } from './zones';

export interface EventTime extends DateValue {
  resolveInstant: ResolveInstant;
}

export interface EventDetails {
  title: string;
  place: string;
  notes: string;
  durationMin: number | null;
  reminderMin: number | null;
  isPrivate: boolean;
}

/** One VEVENT: a single event, a repeating one, or an override of one occurrence. */
export interface CalendarEvent {
  uid: string;
  sequence: number;
  lastModified: string;
  isCancelled: boolean;
  hasUnknownZone: boolean;
  /** Null only for a cancellation. */
  start: EventTime | null;
  recurrenceId: EventTime | null;
  overridesLaterOccurrences: boolean;
  rules: string[];
  extraTimes: EventTime[];
  excludedTimes: EventTime[];
  details: EventDetails;
}

export interface EventContext {
  findZone: FindZone;
  /** Resolves floating times, and times in an unknown zone. */
  resolveLocalInstant: ResolveInstant;
  /** The file has METHOD:CANCEL. */
  isCancellation: boolean;
}

export function getInstant({ wallMs, resolveInstant }: EventTime): number {
  return resolveInstant(wallMs);
}

function parseDurationMin(text: string): number | null {
  try {
    return Math.round(ICAL.Duration.fromString(text).toSeconds() / 60);
  } catch {
    return null;
  }
}

function readDurationMin(component: Component, start?: EventTime, end?: EventTime): number | null {
  if (!start) return null;
  const toMs = start.isDate ? ({ wallMs }: EventTime) => wallMs : getInstant;
  const durationMin = end
    ? Math.round((toMs(end) - toMs(start)) / MINUTE_MS)
    : parseDurationMin(getText(component, 'DURATION'));
  return durationMin !== null && durationMin > 0 ? durationMin : null;
}

/** The first alarm that is set a length of time before the start. */
function readReminderMin(component: Component): number | null {
  for (const alarm of listChildren(component, 'VALARM')) {
    const [trigger] = listProperties(alarm, 'TRIGGER');
    const offsetMin = parseDurationMin(trigger?.values[0] ?? '');
    const isBeforeStart =
      offsetMin !== null && offsetMin <= 0 && trigger?.parameters.related !== 'END';
    if (isBeforeStart) return Math.abs(offsetMin);
  }
  return null;
}

/** Throws if a property that decides the event's time is malformed. */
export function readEvent(component: Component, context: EventContext): CalendarEvent {
  const { findZone, resolveLocalInstant } = context;
  const readKeyword = (name: string) => getText(component, name).toUpperCase();
  const readTimes = (name: string, resolveFloating = resolveLocalInstant): EventTime[] =>
    listDateValues(component, name).map((value) => ({
      ...value,
      resolveInstant: (value.zoneName ? findZone(value.zoneName) : null) ?? resolveFloating,
    }));

  const [writtenStart] = readTimes('DTSTART');
  // Exchange writes some all-day events as midnight to midnight in the organizer's zone.
  const isExchangeAllDay =
    readKeyword('X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE' && writtenStart?.zoneName !== 'UTC';
  const start = writtenStart && {
    ...writtenStart,
    isDate: writtenStart.isDate || isExchangeAllDay,
  };
  const isCancelled = context.isCancellation || readKeyword('STATUS') === 'CANCELLED';
  if (!start && !isCancelled) throw new RangeError('VEVENT has no DTSTART');
  const readRelatedTimes = (name: string) => readTimes(name, start?.resolveInstant);
  const title = getText(component, 'SUMMARY');

  return {
    uid: getText(component, 'UID') || `${title}/${start?.wallMs}`,
    sequence: Number(getText(component, 'SEQUENCE')) || 0,
    lastModified: getText(component, 'LAST-MODIFIED'),
    isCancelled,
    hasUnknownZone: !!start?.zoneName && !start.isDate && !findZone(start.zoneName),
    start: start ?? null,
    recurrenceId: readRelatedTimes('RECURRENCE-ID')[0] ?? null,
    overridesLaterOccurrences:
      listProperties(component, 'RECURRENCE-ID')[0]?.parameters.range === 'THISANDFUTURE',
    rules: listProperties(component, 'RRULE').flatMap(({ values }) => values),
    extraTimes: readRelatedTimes('RDATE'),
    excludedTimes: readRelatedTimes('EXDATE'),
    details: {
      title,
      place: getText(component, 'LOCATION'),
      notes: getText(component, 'DESCRIPTION'),
      durationMin: readDurationMin(component, start, readRelatedTimes('DTEND')[0]),
      reminderMin: readReminderMin(component),
      isPrivate: ['PRIVATE', 'CONFIDENTIAL'].includes(readKeyword('CLASS')),
    },
  };
}
