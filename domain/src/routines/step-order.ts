import { compareKeys } from '../compare-keys';
/** The id breaks ties, because two people can each add a step with the same `order`. */
export function sortSteps<Step extends { id: string; order: number; time: string | null }>(
  steps: readonly Step[],
): Step[] {
  return [...steps].sort(
    (a, b) =>
      a.order - b.order || compareKeys(a.time ?? '', b.time ?? '') || compareKeys(a.id, b.id),
  );
}

/** How many midnights precede each step: one timed earlier than the step before is on the next day. */
export function computeDayOffsets(times: readonly (string | null)[]): number[] {
  let previousTime = '';
  let dayOffset = 0;
  return times.map((time) => {
    if (time !== null && time < previousTime) dayOffset += 1;
    previousTime = time ?? previousTime;
    return dayOffset;
  });
}

/** A routine passes midnight at most once. */
export const MAX_DAY_OFFSET = 1;
