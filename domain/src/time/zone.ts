import { Temporal } from 'temporal-polyfill';

// All time-zone arithmetic is in this module, so there is one module to verify on Hermes.

/**
 * The instant of a wall-clock time. A time in a daylight-saving gap moves forward by the gap,
 * and a repeated time resolves to its first instant.
 */
export function resolveWallTime(date: string, time: string, zone: string): number {
  return Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(zone, {
    disambiguation: 'compatible',
  }).epochMilliseconds;
}

function toZonedDateTime(instant: number, zone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone);
}

export function getLocalDate(instant: number, zone: string): string {
  return toZonedDateTime(instant, zone).toPlainDate().toString();
}

export function getWallTime(instant: number, zone: string): string {
  return toZonedDateTime(instant, zone).toPlainTime().toString({ smallestUnit: 'minute' });
}

export function isTimeZone(zone: string): boolean {
  try {
    // Temporal also accepts a whole date-time string as a zone; Intl does not.
    return toZonedDateTime(0, zone).timeZoneId.toLowerCase() === zone.toLowerCase();
  } catch {
    return false;
  }
}
