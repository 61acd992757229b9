import { groupBy } from '../group-by';
import { getUnmarkedStatus } from '../schedule/occurrence';
import { computeScore, type Score } from '../schedule/score';
import { listDates, type Period } from '../time/local-date';

/** What a step occurrence and a dose occurrence have in common. */
export interface ScorableOccurrence {
  date: string;
  dueAt: number;
  isScored: boolean;
  mark: { status: 'done' | 'taken' | 'skipped'; at: number } | null;
}

export function scoreOccurrences(occurrences: readonly ScorableOccurrence[], now: number): Score {
  return computeScore(
    occurrences.map((occurrence) => occurrence.mark?.status ?? getUnmarkedStatus(occurrence, now)),
  );
}

export function computeDailyScores(
  occurrences: readonly ScorableOccurrence[],
  period: Period,
  now: number,
) {
  const occurrencesByDate = groupBy(occurrences, ({ date }) => date);
  return listDates(period).map((date) => ({
    date,
    ...scoreOccurrences(occurrencesByDate.get(date) ?? [], now),
  }));
}

/** True if something unmarked came due after the owner's last sync: it may be done, not missed. */
export function isAwaitingSync(
  occurrences: readonly ScorableOccurrence[],
  lastSyncAt: number,
  now: number,
): boolean {
  return occurrences.some(
    ({ mark, isScored, dueAt }) => !mark && isScored && lastSyncAt < dueAt && dueAt <= now,
  );
}
