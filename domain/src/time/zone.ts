import { DAY_MS } from './clock';
import { getZoneOffset } from './zone-offset';

// All time-zone arithmetic is in this module, so there is one module to verify on Hermes.

/** Intl also accepts abbreviations that are not IANA names, and reads "BST" as Bangladesh. */
const NON_IANA_ABBREVIATION = /^(?!UTC|UCT|GMT|[CEMW]ET|[EHM]ST|PRC|RO[CK])[A-Z]{3}$/i;

/**
 * The instant of a wall-clock time. A time in a daylight-saving gap moves forward by the gap,
 * and a repeated time resolves to its first instant.
 */
export function resolveWallTime(date: string, time: string, zone: string): number {
  const wallMs = Date.parse(`${date}T${time}Z`);
  const offsetBefore = getZoneOffset(wallMs - DAY_MS, zone);
  const offsetAfter = getZoneOffset(wallMs + DAY_MS, zone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getZoneOffset(wallMs - offset, zone) === offset,
  );
  return wallMs - (validOffset ?? offsetBefore);
}

function formatWallIso(instant: number, zone: string): string {
  return new Date(instant + getZoneOffset(instant, zone)).toISOString();
}

export function getLocalDate(instant: number, zone: string): string {
  return formatWallIso(instant, zone).slice(0, -'THH:mm:ss.sssZ'.length);
}

export function getWallTime(instant: number, zone: string): string {
  return formatWallIso(instant, zone).slice(-'HH:mm:ss.sssZ'.length, -':ss.sssZ'.length);
}

export function isTimeZone(zone: string): boolean {
  if (zone === '' || NON_IANA_ABBREVIATION.test(zone)) return false;
  try {
    getZoneOffset(0, zone);
    return true;
  } catch {
    return false;
  }
}
