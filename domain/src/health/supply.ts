import { toInstantSortKey } from '../entities/define-entity';
import type { RecordEdit } from '../records/edits';
import type { RecordReader } from '../records/reader';
import type { RecordOf } from '../records/record';
import { DAY_MS } from '../time/clock';

export type Supply = RecordOf<'medicationSupply'> & { remainingCount: number };

/** Marks sort by their scheduled date, and a weekly dose can be taken days after it. */
const LATE_DOSE_MARGIN_MS = 8 * DAY_MS;

async function countDosesSince(reader: RecordReader, medicationId: string, instant: number) {
  const marks = await reader.list('doseRecord', {
    from: toInstantSortKey(instant - LATE_DOSE_MARGIN_MS),
    filterHint: { field: 'medicationId', value: medicationId },
  });
  return marks.filter(
    (mark) => mark.medicationId === medicationId && mark.status === 'taken' && mark.at > instant,
  ).length;
}

/** Each supply, with the doses taken since its count subtracted. */
export async function loadSupplies(reader: RecordReader): Promise<Supply[]> {
  const supplies = await reader.list('medicationSupply');
  return Promise.all(
    supplies.map(async (supply) => {
      const takenCount = await countDosesSince(reader, supply.id, supply.countedAt);
      const exactCount = Math.max(0, supply.unitCount - takenCount * supply.unitsPerDose);
      return { ...supply, remainingCount: Math.round(exactCount * 100) / 100 };
    }),
  );
}

export function needsRefill({ remainingCount, refillThreshold }: Supply): boolean {
  return remainingCount <= refillThreshold;
}

export function buildRecountEdit(supply: Supply, unitCount: number, countedAt: number): RecordEdit {
  const { id, unitsPerDose, refillThreshold } = supply;
  const data = { unitCount, countedAt, unitsPerDose, refillThreshold };
  return { entity: 'medicationSupply', id, data };
}

/** Saves the editor's supply `fields`; null stops counting. Unchanged amounts are not a new count. */
export function buildSupplyEdits(
  medicationId: string,
  fields: Pick<Supply, 'unitCount' | 'unitsPerDose' | 'refillThreshold'> | null,
  previous: Supply | null,
  now: number,
): RecordEdit[] {
  const key = { entity: 'medicationSupply', id: medicationId } as const;
  if (!fields) return previous ? [{ ...key, data: null }] : [];
  const isSameCount =
    previous?.remainingCount === fields.unitCount && previous.unitsPerDose === fields.unitsPerDose;
  const { unitCount, countedAt } = isSameCount ? previous : { ...fields, countedAt: now };
  return [{ ...key, data: { ...fields, unitCount, countedAt } }];
}
