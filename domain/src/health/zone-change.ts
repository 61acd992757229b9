import { compareKeys } from '../compare-keys';
import { groupBy } from '../group-by';
import type { RecordReader } from '../records/reader';
import type { Timeline } from '../schedule/timeline';
import { DAY_MS, MINUTE_MS } from '../time/clock';
import { addDays } from '../time/local-date';
import { getLocalDate, getWallTime, resolveWallTime } from '../time/zone';
import { loadDoseOccurrences, type DoseOccurrence } from './dose-occurrences';

const NOTICE_DURATION_MS = 2 * DAY_MS;
/** Reaches the doses on both sides of a change for a weekly medication. */
const SEARCH_DAY_COUNT = 8;

export interface RecentZoneChange {
  at: number;
  zone: string;
  /** Positive when the clock moved forward. */
  shiftMin: number;
}

export interface DoseGap {
  /** The first dose on the new zone's clock. */
  nextDose: DoseOccurrence;
  gapMin: number;
  usualGapMin: number;
}

/** The wall-clock reading of `instant` in `zone`, in minutes, for comparing two readings. */
function getWallClockMinutes(instant: number, zone: string): number {
  return (
    resolveWallTime(getLocalDate(instant, zone), getWallTime(instant, zone), 'UTC') / MINUTE_MS
  );
}

/** The latest zone change, if it is at most two days old and moved the clock. */
export function findRecentZoneChange(
  zones: Timeline<string>,
  now: number,
): RecentZoneChange | null {
  const [previous, current] = zones.slice(-2);
  if (!previous || !current || now - current.from > NOTICE_DURATION_MS) return null;
  const { from: at, value: zone } = current;
  const shiftMin = getWallClockMinutes(at, zone) - getWallClockMinutes(at, previous.value);
  return shiftMin === 0 ? null : { at, zone, shiftMin };
}

function findDoseGap(doses: DoseOccurrence[], zone: string): DoseGap | null {
  const previousIndex = doses.map((dose) => dose.zone !== zone).lastIndexOf(true);
  const previousDose = doses[previousIndex];
  const nextDose = doses[previousIndex + 1];
  if (!previousDose || !nextDose) return null;
  return {
    nextDose,
    gapMin: Math.max(0, (nextDose.dueAt - previousDose.dueAt) / MINUTE_MS),
    usualGapMin: getScheduledMinutes(nextDose) - getScheduledMinutes(previousDose),
  };
}

function getScheduledMinutes({ dueAt, zone }: DoseOccurrence): number {
  return getWallClockMinutes(dueAt, zone);
}

/** For each medication, the time between its last dose before `change` and its first one after. */
export async function loadDoseGaps(
  reader: RecordReader,
  zones: Timeline<string>,
  change: RecentZoneChange,
): Promise<DoseGap[]> {
  const date = getLocalDate(change.at, change.zone);
  const doses = await loadDoseOccurrences(reader, zones, {
    firstDate: addDays(date, -SEARCH_DAY_COUNT),
    lastDate: addDays(date, SEARCH_DAY_COUNT),
  });
  // After travel east, a later dose of the schedule can have an earlier instant.
  doses.sort(
    (a, b) => compareKeys(a.date, b.date) || getScheduledMinutes(a) - getScheduledMinutes(b),
  );
  return [...groupBy(doses, ({ medicationId }) => medicationId).values()].flatMap(
    (medicationDoses) => findDoseGap(medicationDoses, change.zone) ?? [],
  );
}
