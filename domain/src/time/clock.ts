export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
/** Elapsed time only. A calendar day can last 23 or 25 hours: use `addDays` for dates. */
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now: () => number;
}

export const systemClock: Clock = { now: () => Date.now() };
