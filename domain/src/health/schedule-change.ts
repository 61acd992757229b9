import type { RecordReader } from '../records/reader';
import type { Timeline } from '../schedule/timeline';
import { addDays, DAYS_PER_WEEK } from '../time/local-date';
import { listDoses, loadDoseRecords, type DoseOccurrence } from './dose-occurrences';
import type { Medication } from './medication-schedule';

/** A gap below this share of the new schedule's shortest gap is reported. */
const SHORT_GAP_RATIO = 0.75;

export interface ScheduleChange {
  medicationId: string;
  medication: Medication;
  now: number;
  today: string;
}

export interface ShortGap {
  lastTakenAt: number;
  nextDose: DoseOccurrence;
}

function getShortestGapMs(doses: DoseOccurrence[]): number | null {
  const gaps = doses.flatMap(({ dueAt }, index) => {
    const previous = doses[index - 1];
    return previous ? dueAt - previous.dueAt : [];
  });
  return gaps.length > 0 ? Math.min(...gaps) : null;
}

/**
 * Moving a weekly dose from Monday to Tuesday, or 23:30 to 00:30, makes a new occurrence soon after
 * the one that was taken. Returns that occurrence, so the user can decide before saving `change`.
 */
export async function findShortGap(
  reader: RecordReader,
  zones: Timeline<string>,
  { medicationId, medication, now, today }: ScheduleChange,
): Promise<ShortGap | null> {
  const { frequency } = medication;
  const cycleDays = frequency.kind === 'interval' ? frequency.everyDays : DAYS_PER_WEEK;
  const period = { firstDate: addDays(today, -cycleDays), lastDate: addDays(today, 3 * cycleDays) };
  const records = await loadDoseRecords(reader, period);
  const schedule = records.schedules.get(medicationId);
  if (!schedule) return null;

  const listDosesOf = (timeline: Timeline<Medication | null>) =>
    listDoses({ ...records, schedules: new Map([[medicationId, timeline]]) }, zones, period);
  const isUpcoming = ({ mark, dueAt }: DoseOccurrence) => !mark && dueAt >= now;
  const doses = listDosesOf([...schedule, { from: now, value: medication }]);
  const [nextDose, ...laterDoses] = doses.filter(isUpcoming);
  const unchangedDueAt = listDosesOf(schedule).find(isUpcoming)?.dueAt ?? Infinity;
  const usualGapMs = getShortestGapMs(laterDoses);
  if (!nextDose || usualGapMs === null || nextDose.dueAt >= unchangedDueAt) return null;

  const takenTimes = doses.flatMap(({ mark }) => (mark?.status === 'taken' ? mark.at : []));
  const lastTakenAt = Math.max(...takenTimes);
  const isShort = nextDose.dueAt - lastTakenAt < SHORT_GAP_RATIO * usualGapMs;
  return isShort ? { lastTakenAt, nextDose } : null;
}
