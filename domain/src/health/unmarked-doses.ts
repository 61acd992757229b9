import { HOUR_MS } from '../time/clock';
import type { DoseOccurrence } from './dose-occurrences';

const RECENT_DOSE_WINDOW_MS = 6 * HOUR_MS;

/** True if `dose` came due in the last 6 hours and has no mark, whichever date it belongs to. */
export function isRecentUnmarkedDose(
  { mark, isScored, dueAt }: DoseOccurrence,
  now: number,
): boolean {
  return !mark && isScored && dueAt <= now && now - dueAt <= RECENT_DOSE_WINDOW_MS;
}
