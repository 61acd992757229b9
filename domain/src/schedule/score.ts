import type { OccurrenceStatus } from './occurrence';

export interface Score {
  numerator: number;
  denominator: number;
  /** Null when nothing has been settled. */
  percent: number | null;
}

/** Completion or adherence: done or taken, over those plus skipped and missed, rounded half up. */
export function computeScore(statuses: readonly OccurrenceStatus[]): Score {
  const countStatuses = (...counted: OccurrenceStatus[]) =>
    statuses.filter((status) => counted.includes(status)).length;
  const numerator = countStatuses('done', 'taken');
  const denominator = numerator + countStatuses('skipped', 'missed');
  // Integer arithmetic, because 23 / 40 * 100 is 57.49999… in floating point.
  const percent = denominator
    ? Math.floor((200 * numerator + denominator) / (2 * denominator))
    : null;
  return { numerator, denominator, percent };
}
