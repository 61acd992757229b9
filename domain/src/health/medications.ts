import type { RecordReader } from '../records/reader';
import type { RecordOf } from '../records/record';
import type { DoseMark } from './dose-occurrences';
import { loadSupplies, type Supply } from './supply';

export interface MedicationWithSupply {
  medication: RecordOf<'medication'>;
  supply: Supply | null;
}

const FIRST_PAGE_SIZE = 200;
const PAGE_GROWTH_FACTOR = 8;

/** Every medication, in order of name. */
export async function loadMedications(reader: RecordReader): Promise<MedicationWithSupply[]> {
  const [medications, supplies] = await Promise.all([
    reader.list('medication'),
    loadSupplies(reader),
  ]);
  return medications
    .sort((a, b) => a.name.localeCompare(b.name))
    .map((medication) => ({
      medication,
      supply: supplies.find(({ id }) => id === medication.id) ?? null,
    }));
}

/** Reads backwards in growing pages, because the latest marks may all be skipped doses. */
export async function loadLastTakenMark(
  reader: RecordReader,
  medicationId: string,
): Promise<DoseMark | null> {
  const filterHint = { field: 'medicationId', value: medicationId };

  for (let limit = FIRST_PAGE_SIZE; ; limit *= PAGE_GROWTH_FACTOR) {
    const marks = await reader.list('doseRecord', { order: 'desc', limit, filterHint });
    const [lastTaken] = marks
      .filter((mark) => mark.medicationId === medicationId && mark.status === 'taken')
      .sort((a, b) => b.at - a.at);
    if (lastTaken) return lastTaken;
    if (marks.length < limit) return null;
  }
}

/** The latest name of every medication that has a history, deleted ones included. */
export async function loadMedicationNames(
  reader: RecordReader,
): Promise<{ id: string; name: string }[]> {
  const [revisions, medications] = await Promise.all([
    reader.list('medicationRevision'),
    reader.list('medication'),
  ]);
  const names = new Map<string, string>();
  for (const { recordId, before } of revisions) if (before) names.set(recordId, before.name);
  for (const { id, name } of medications) names.set(id, name);
  return [...names]
    .map(([id, name]) => ({ id, name }))
    .sort((a, b) => a.name.localeCompare(b.name));
}
