import { DAY_MS } from './clock';

export const DAYS_PER_WEEK = 7;

// Dates are `YYYY-MM-DD` strings. Their arithmetic runs in UTC, where every day has 24 hours.

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDate: string, lastDate: string): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}

/** 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** Both ends are included. */
export interface Period {
  firstDate: string;
  lastDate: string;
}

/** `lastDate` and the `dayCount - 1` dates before it. */
export function getPeriodEndingOn(lastDate: string, dayCount: number): Period {
  return { firstDate: addDays(lastDate, 1 - dayCount), lastDate };
}

export function listDates({ firstDate, lastDate }: Period): string[] {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
