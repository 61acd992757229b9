import { DAY_MS, HOUR_MS } from '../time/clock';
import { addDays } from '../time/local-date';
import { getLocalDate, resolveWallTime } from '../time/zone';
import { combineTimelines, getValueAt, type Timeline } from './timeline';

export const MISSED_AFTER_MS = HOUR_MS;

/** What one version of a schedule plans for one slot (a step or a dose time) on one date. */
export interface PlannedSlot {
  time: string;
  /** 1 for a night-shift step that falls on the day after its routine's date. */
  dayOffset: number;
}

export interface ResolvedSlot<Slot> {
  slot: Slot;
  zone: string;
  dueAt: number;
  /** False if it was planned in the past or expired in transit: it can be marked, never missed. */
  isScored: boolean;
}

/** The id of an occurrence and of its mark, so that two devices or a retry make one mark. */
export function buildOccurrenceId(slotId: string, date: string): string {
  return `${slotId}_${date}`;
}

/** An unscored occurrence never came due, so for a day a mistyped time can still be corrected. */
function getFreezeTime({ dueAt, isScored }: ResolvedSlot<unknown>): number {
  return isScored ? dueAt : dueAt + DAY_MS;
}

function isInTransit(zones: Timeline<string>, instant: number): boolean {
  return zones.some(({ from, transitMs = 0 }) => from - transitMs < instant && instant < from);
}

interface OccurrenceQuery<Value, Slot> {
  date: string;
  schedule: Timeline<Value>;
  zones: Timeline<string>;
  /** Null if this version plans nothing on `date`. */
  planSlot: (value: Value) => Slot | null;
  /** When it was marked. A mark made early fixes the occurrence as coming due does. */
  markedAt?: number;
}

/**
 * The single occurrence of a slot on a date. An edit, deletion or zone change moves it only while
 * it is neither due nor marked, so the past is never rewritten.
 */
export function resolveOccurrence<Value, Slot extends PlannedSlot>({
  date,
  schedule,
  zones,
  planSlot,
  markedAt = Infinity,
}: OccurrenceQuery<Value, Slot>): ResolvedSlot<Slot> | null {
  const versions = combineTimelines([schedule, zones], (instant) => getValueAt(schedule, instant));
  let resolved: ResolvedSlot<Slot> | null = null;

  for (const { from, value } of versions) {
    if (resolved && Math.min(getFreezeTime(resolved), markedAt) <= from) break;
    const slot = planSlot(value);
    if (!slot) {
      resolved = null;
      continue;
    }
    const zone = getValueAt(zones, from);
    const dueDate = addDays(date, slot.dayOffset);
    const dueAt = resolveWallTime(dueDate, slot.time, zone);
    const isScored = dueAt >= from;
    // A version adds nothing to the days before the one on which it was made.
    if (!resolved && !isScored && dueDate < getLocalDate(from, zone)) continue;
    resolved = { slot, zone, dueAt, isScored };
  }
  if (resolved && markedAt === Infinity && isInTransit(zones, resolved.dueAt + MISSED_AFTER_MS)) {
    return { ...resolved, isScored: false };
  }
  return resolved;
}

export type UnmarkedStatus = 'upcoming' | 'due' | 'missed' | 'unscored';
export type OccurrenceStatus = UnmarkedStatus | 'done' | 'taken' | 'skipped';

/** The status of an occurrence with no mark. A mark's own status always takes precedence. */
export function getUnmarkedStatus(
  { dueAt, isScored }: { dueAt: number; isScored: boolean },
  now: number,
): UnmarkedStatus {
  if (!isScored) return 'unscored';
  if (now < dueAt) return 'upcoming';
  return now - dueAt <= MISSED_AFTER_MS ? 'due' : 'missed';
}
