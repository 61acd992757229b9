import { toRecordRange } from '../records/range';
import type { RecordReader } from '../records/reader';
import type { RecordOf } from '../records/record';
import {
  buildOccurrenceId,
  getUnmarkedStatus,
  resolveOccurrence,
  type UnmarkedStatus,
} from '../schedule/occurrence';
import {
  buildRecordTimelines,
  getRevisionRange,
  getValueAt,
  type Timeline,
} from '../schedule/timeline';
import { listDates, type Period } from '../time/local-date';
import { resolveWallTime } from '../time/zone';
import { isScheduledOn, type Medication } from './medication-schedule';

export type DoseMark = RecordOf<'doseRecord'>;
export type DoseStatus = UnmarkedStatus | DoseMark['status'];

export interface DoseOccurrence {
  /** Also the id of its mark. */
  id: string;
  medicationId: string;
  /** As it was when the dose came due or was marked. */
  medication: Medication;
  /** Null for an as-needed dose, whose `dueAt` is when it was taken. */
  slotId: string | null;
  date: string;
  dueAt: number;
  zone: string;
  isScored: boolean;
  mark: DoseMark | null;
  /** A snooze moves the reminder only. It changes neither `dueAt` nor when the dose is missed. */
  snoozedUntil: number | null;
}

interface MedicationHistory {
  medicationId: string;
  schedule: Timeline<Medication | null>;
  zones: Timeline<string>;
  marks: Map<string, DoseMark>;
  snoozes: Map<string, number>;
}

function resolveDose(
  { medicationId, schedule, zones, marks, snoozes }: MedicationHistory,
  slotId: string,
  date: string,
): DoseOccurrence | null {
  const id = buildOccurrenceId(slotId, date);
  const mark = marks.get(id) ?? null;
  const planSlot = (medication: Medication | null) => {
    if (!medication || !isScheduledOn(medication, date) || medication.omittedDoseId === id)
      return null;
    const slot = medication.times.find((candidate) => candidate.slotId === slotId);
    return slot ? { time: slot.time, dayOffset: 0, medication } : null;
  };
  const query = { date, schedule, zones, planSlot };
  const resolved =
    resolveOccurrence({ ...query, markedAt: mark?.at }) ??
    // An offline device can mark a dose that another device has removed. The mark still counts.
    (mark && resolveOccurrence({ ...query, markedAt: -Infinity }));
  if (!resolved) return null;

  const { slot, ...timing } = resolved;
  const snoozedUntil = mark ? null : (snoozes.get(id) ?? null);
  return {
    ...timing,
    id,
    medicationId,
    medication: slot.medication,
    slotId,
    date,
    mark,
    snoozedUntil,
  };
}

function listScheduledDoses(history: MedicationHistory, date: string): DoseOccurrence[] {
  const slots = history.schedule.flatMap(({ value }) => value?.times ?? []);
  const slotIds = new Set(slots.map(({ slotId }) => slotId));
  const doses = [...slotIds].flatMap((slotId) => resolveDose(history, slotId, date) ?? []);
  return dropReplacementDoses(doses, history.schedule);
}

/**
 * Adding a time and then removing one that was already due would put both on that day. So a time
 * added during a day is dropped while the day has more doses than the medication has times.
 */
function dropReplacementDoses(
  doses: DoseOccurrence[],
  schedule: Timeline<Medication | null>,
): DoseOccurrence[] {
  const kept = new Set(doses);
  for (const dose of [...doses].sort(compareDoses)) {
    if (dose.mark || kept.size <= dose.medication.times.length) continue;
    const atDayStart = getValueAt(schedule, resolveWallTime(dose.date, '00:00', dose.zone));
    const wasPlanned = atDayStart?.times.some(({ slotId }) => slotId === dose.slotId);
    const replacesEarlierDose = [...kept].some(
      (other) =>
        Math.min(other.dueAt, other.mark?.at ?? Infinity) < dose.dueAt &&
        !dose.medication.times.some(({ slotId }) => slotId === other.slotId),
    );
    if (!wasPlanned && replacesEarlierDose) kept.delete(dose);
  }
  return [...kept];
}

function listAsNeededDoses(history: MedicationHistory): DoseOccurrence[] {
  const { medicationId, schedule, zones, marks } = history;
  const [earliestVersion] = schedule.flatMap(({ value }) => value ?? []);
  if (!earliestVersion) return [];
  return [...marks.values()]
    .filter((mark) => mark.medicationId === medicationId && mark.slotId === null)
    .map((mark) => ({
      id: mark.id,
      medicationId,
      medication: getValueAt(schedule, mark.at) ?? earliestVersion,
      slotId: null,
      date: mark.date,
      dueAt: mark.at,
      zone: getValueAt(zones, mark.at),
      isScored: false,
      mark,
      snoozedUntil: null,
    }));
}

function compareDoses(a: DoseOccurrence, b: DoseOccurrence): number {
  return a.dueAt - b.dueAt || a.medication.name.localeCompare(b.medication.name);
}

export type DoseRecords = Awaited<ReturnType<typeof loadDoseRecords>>;

export async function loadDoseRecords(reader: RecordReader, period: Period) {
  const [medications, revisions, marks, snoozes, cutoffs] = await Promise.all([
    reader.list('medication'),
    reader.list('medicationRevision', getRevisionRange(period)),
    reader.list('doseRecord', toRecordRange(period)),
    reader.list('doseSnooze', toRecordRange(period)),
    reader.list('doseHistoryCutoff'),
  ]);
  return {
    schedules: buildRecordTimelines<Medication>(medications, revisions),
    marks: new Map(marks.map((mark) => [mark.id, mark])),
    snoozes: new Map(snoozes.map(({ id, until }) => [id, until])),
    cutoffDates: new Map(cutoffs.map(({ id, firstDate }) => [id, firstDate])),
  };
}

/** The scheduled and as-needed doses of `period`, in time order. */
export function listDoses(
  { schedules, marks, snoozes, cutoffDates }: DoseRecords,
  zones: Timeline<string>,
  period: Period,
): DoseOccurrence[] {
  const dates = listDates(period);
  return [...schedules]
    .flatMap(([medicationId, schedule]) => {
      const history = { medicationId, schedule, zones, marks, snoozes };
      const firstDate = cutoffDates.get(medicationId) ?? period.firstDate;
      return [
        ...dates.flatMap((date) => listScheduledDoses(history, date)),
        ...listAsNeededDoses(history),
      ].filter(({ date }) => date >= firstDate);
    })
    .sort(compareDoses);
}

export async function loadDoseHistory(
  reader: RecordReader,
  zones: Timeline<string>,
  period: Period,
): Promise<DoseOccurrence[]> {
  return listDoses(await loadDoseRecords(reader, period), zones, period);
}

export function isScheduledDose({ slotId }: DoseOccurrence): boolean {
  return slotId !== null;
}

/** The scheduled doses of `period`, in time order. As-needed doses are never due or scored. */
export async function loadDoseOccurrences(
  reader: RecordReader,
  zones: Timeline<string>,
  period: Period,
): Promise<DoseOccurrence[]> {
  return (await loadDoseHistory(reader, zones, period)).filter(isScheduledDose);
}

export function getDoseStatus(dose: DoseOccurrence, now: number): DoseStatus {
  return dose.mark?.status ?? getUnmarkedStatus(dose, now);
}
