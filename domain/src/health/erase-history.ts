import type { RecordEdit } from '../records/edits';
import type { RecordReader } from '../records/reader';
import { resolveWallTime } from '../time/zone';
import { buildRecountEdit, loadSupplies } from './supply';

interface EraseOptions {
  /** Null for every medication, deleted ones included. */
  medicationId: string | null;
  now: number;
  today: string;
  zone: string;
}

/** Erases the marks and versions before `today`. Today's marks stay, or doses would be due again. */
export async function buildEraseHistoryEdits(
  reader: RecordReader,
  { medicationId, now, today, zone }: EraseOptions,
): Promise<RecordEdit[]> {
  const [medications, revisions, marks, snoozes, conflicts, supplies] = await Promise.all([
    reader.list('medication'),
    reader.list('medicationRevision'),
    reader.list('doseRecord', { before: today }),
    reader.list('doseSnooze', { before: today }),
    reader.list('doseConflict', { before: today }),
    loadSupplies(reader),
  ]);
  const allIds = [...medications.map(({ id }) => id), ...revisions.map(({ recordId }) => recordId)];
  const isSelected = (id: string) => medicationId === null || id === medicationId;
  const dayStart = resolveWallTime(today, '00:00', zone);

  return [
    ...[...new Set(allIds)]
      .filter(isSelected)
      .map((id): RecordEdit => ({ entity: 'doseHistoryCutoff', id, data: { firstDate: today } })),
    ...supplies
      .filter(({ id }) => isSelected(id))
      .map((supply) => buildRecountEdit(supply, supply.remainingCount, now)),
    ...revisions
      .filter(({ recordId, at }) => isSelected(recordId) && at < dayStart)
      .map(({ id }): RecordEdit => ({ entity: 'medicationRevision', id, data: null })),
    ...marks
      .filter((mark) => isSelected(mark.medicationId))
      .map(({ id }): RecordEdit => ({ entity: 'doseRecord', id, data: null })),
    ...snoozes
      .filter((snooze) => isSelected(snooze.medicationId))
      .map(({ id }): RecordEdit => ({ entity: 'doseSnooze', id, data: null })),
    ...conflicts
      .filter((conflict) => isSelected(conflict.medicationId))
      .map(({ id }): RecordEdit => ({ entity: 'doseConflict', id, data: null })),
  ];
}
