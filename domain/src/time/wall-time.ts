export const MINUTES_PER_DAY = 24 * 60;

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function buildWallTime(hour: number, minute: number): string {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Wraps at midnight. `minuteCount` must not be negative. */
export function addMinutes(time: string, minuteCount: number): string {
  const minuteOfDay = (getMinuteOfDay(time) + minuteCount) % MINUTES_PER_DAY;
  return buildWallTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}

const SUFFIX = /\s*(?:([ap])\.?\s*(?:m\.?)?|h(?:rs?|s|oras?)?\.?)$/;
const SEPARATED_DIGITS = /^(\d{1,2})(?:\s*[:.,h\s]\s*(\d{1,2})(?::00)?)?$/;
const COMPACT_DIGITS = /^(\d{1,2})(\d{2})$/;

/** Reads `8`, `8:5`, `08.30`, `830`, `8h30`, `8:30 pm` or `8:30 p. m.` as `HH:mm`; otherwise null. */
export function parseWallTime(input: string): string | null {
  const text = input.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();
  const meridiem = SUFFIX.exec(text)?.[1];
  const digits = text.replace(SUFFIX, '');
  const match = SEPARATED_DIGITS.exec(digits) ?? COMPACT_DIGITS.exec(digits);
  if (!match) return null;

  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  if (hour > 23 || minute > 59) return null;
  if (meridiem === 'a') return hour > 12 ? null : buildWallTime(hour % 12, minute);
  if (meridiem === 'p') return hour === 0 ? null : buildWallTime((hour % 12) + 12, minute);
  return buildWallTime(hour, minute);
}
