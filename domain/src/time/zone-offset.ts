import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './clock';

// Date libraries read offsets with `formatToParts`. Hermes on iOS labels those parts by position,
// so one empty or multi-word field mislabels the rest. This module parses the text of `format`.

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const CLOCK_PATTERN = /(\d+):(\d+):(\d+)\s*([AP]M)?/i;
const FIXED_OFFSET_PATTERN = /^([+-])([01]\d|2[0-3]):([0-5]\d)$/;
const MAX_CACHED_OFFSET_COUNT = 20_000;

const formats = new Map<string, Intl.DateTimeFormat>();
const dayStartOffsets = new Map<string, number>();

function getFormat(zone: string): Intl.DateTimeFormat {
  const key = zone.toLowerCase();
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      weekday: 'short',
      hour: 'numeric',
      minute: '2-digit',
      second: '2-digit',
    });
  formats.set(key, format);
  return format;
}

/**
 * The offset at which `instant` reads as `clockText`, such as "Thu 7:00:00 PM". It also accepts
 * 24-hour text, which an iPhone's clock setting can force.
 */
export function parseOffset(clockText: string, instant: number): number {
  const [, hourText, minuteText, secondText, period] = CLOCK_PATTERN.exec(clockText) ?? [];
  const weekday = WEEKDAYS.findIndex((name) => clockText.includes(name));
  if (!hourText || weekday === -1) throw new RangeError(`Cannot parse clockText "${clockText}"`);

  const periodStartHour = period?.toUpperCase() === 'PM' ? 12 : 0;
  const hour = periodStartHour + (Number(hourText) % (period ? 12 : 24));
  const utcDate = new Date(instant);
  // The local date is the UTC date, the day before or the day after.
  const dayDifference = ((weekday - utcDate.getUTCDay() + 8) % 7) - 1;
  return (
    dayDifference * DAY_MS +
    (hour - utcDate.getUTCHours()) * HOUR_MS +
    (Number(minuteText) - utcDate.getUTCMinutes()) * MINUTE_MS +
    (Number(secondText) - utcDate.getUTCSeconds()) * SECOND_MS
  );
}

function readOffset(instant: number, zone: string): number {
  const [, sign, hours, minutes] = FIXED_OFFSET_PATTERN.exec(zone) ?? [];
  if (!sign) return parseOffset(getFormat(zone).format(instant), instant);
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function getDayStartOffset(dayIndex: number, zone: string): number {
  if (dayStartOffsets.size >= MAX_CACHED_OFFSET_COUNT) dayStartOffsets.clear();
  const key = `${dayIndex} ${zone}`;
  const offset = dayStartOffsets.get(key) ?? readOffset(dayIndex * DAY_MS, zone);
  dayStartOffsets.set(key, offset);
  return offset;
}

/** Wall time minus UTC at `instant`, in milliseconds. Throws if the platform does not support `zone`. */
export function getZoneOffset(instant: number, zone: string): number {
  // Each Intl call is a native call on a phone, so only a day with a transition is read directly.
  const dayIndex = Math.floor(instant / DAY_MS);
  const offset = getDayStartOffset(dayIndex, zone);
  return offset === getDayStartOffset(dayIndex + 1, zone) ? offset : readOffset(instant, zone);
}
