import type { RecordEdit } from '../records/edits';
import { HOUR_MS, MINUTE_MS } from '../time/clock';
import type { DoseMark, DoseOccurrence } from './dose-occurrences';

export const SNOOZE_MINUTES = 10;
const EARLY_MARK_THRESHOLD_MS = 2 * HOUR_MS;
const LATE_MARK_THRESHOLD_MS = 2 * HOUR_MS;

type DoseKey = Pick<DoseOccurrence, 'id' | 'medicationId' | 'slotId' | 'date'>;
export type MarkValues = Pick<DoseMark, 'status' | 'at'>;

/** A null `mark` makes the dose unmarked again. */
export function buildDoseMarkEdit(
  { id, medicationId, slotId, date }: DoseKey,
  mark: MarkValues | null,
): RecordEdit {
  const data = mark && { medicationId, slotId, date, status: mark.status, at: mark.at };
  return { entity: 'doseRecord', id, data };
}

export function buildDoseSnoozeEdit({ id, medicationId, date }: DoseKey, now: number): RecordEdit {
  const until = now + SNOOZE_MINUTES * MINUTE_MS;
  return { entity: 'doseSnooze', id, data: { medicationId, date, until } };
}

/** A mark this early is more likely a tap on the wrong dose, and it would cancel the reminder. */
export function isEarlyMark({ dueAt }: DoseOccurrence, now: number): boolean {
  return dueAt - now > EARLY_MARK_THRESHOLD_MS;
}

/** A mark this late may be meant for the next dose, or for one that was taken on time. */
export function isLateMark({ dueAt }: DoseOccurrence, now: number): boolean {
  return now - dueAt > LATE_MARK_THRESHOLD_MS;
}
