import { loadDoseHistory, type DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import type { Period } from '@steady/domain/time/local-date';
import { mapRead, type Read } from '../../../data/queries/read';
import { useRecordQuery } from '../../../data/queries/use-records';
import { useZones } from '../../../data/subject/subject-provider';

/** The doses of `period`: of every medication, or only of `medicationId`. */
export function useDoseHistory(period: Period, medicationId?: string): Read<DoseOccurrence[]> {
  const zones = useZones();
  const read = useRecordQuery(['doseHistory', period, zones], (reader) =>
    loadDoseHistory(reader, zones, period),
  );
  if (!medicationId) return read;
  return mapRead(read, (doses) => doses.filter((dose) => dose.medicationId === medicationId));
}
