import { RRuleTemporal } from 'rrule-temporal';
import { DAY_MS } from '../time/clock';
import { parseDateValue } from './date-values';
import { createOccurrenceLimitError, MAX_OCCURRENCE_COUNT } from './limits';

/** Both ends are included. */
export interface WallRange {
  fromWallMs: number;
  toWallMs: number;
}

/** Turns a clock reading in one zone into an instant. */
export type ResolveInstant = (wallMs: number) => number;

const MAX_ITERATION_COUNT = 2 * MAX_OCCURRENCE_COUNT;

function listRuleTimes(ruleParts: string[], startWallMs: number, range: WallRange): number[] {
  const start = new Date(startWallMs).toISOString().replace(/[-:]|\.\d+/g, '');
  const rule = new RRuleTemporal({
    rruleString: `DTSTART:${start}\nRRULE:${ruleParts.join(';')}`,
    maxIterations: MAX_ITERATION_COUNT,
    maxCandidateEvaluations: MAX_ITERATION_COUNT,
  });
  try {
    return rule
      .between(new Date(range.fromWallMs), new Date(range.toWallMs), true)
      .map(({ epochMilliseconds }) => epochMilliseconds);
  } catch (error) {
    const isOverLimit = error instanceof Error && error.message.startsWith('Maximum');
    throw isOverLimit ? createOccurrenceLimitError() : error;
  }
}

/**
 * The clock readings that an RRULE value gives inside `range`. The rule runs without a zone, since
 * a file can define its own. So UNTIL, which is an instant, is applied here.
 */
export function expandRule(
  ruleText: string,
  startWallMs: number,
  range: WallRange,
  resolveInstant: ResolveInstant,
): number[] {
  const parts = ruleText.toUpperCase().replace(/\s/g, '').split(';').filter(Boolean);
  const untilPart = parts.find((part) => part.startsWith('UNTIL='));
  const until = untilPart ? parseDateValue(untilPart.slice('UNTIL='.length)) : null;
  const toWallMs = Math.min(range.toWallMs, until ? until.wallMs + DAY_MS - 1 : Infinity);
  if (toWallMs < Math.max(range.fromWallMs, startWallMs)) return [];

  const ruleParts = parts.filter((part) => part !== untilPart);
  const wallTimes = listRuleTimes(ruleParts, startWallMs, { ...range, toWallMs });
  if (!until || until.isDate) return wallTimes;
  return wallTimes.filter(
    (wallMs) => (until.zoneName === null ? wallMs : resolveInstant(wallMs)) <= until.wallMs,
  );
}
