import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import { isRecentUnmarkedDose } from '@steady/domain/health/unmarked-doses';
import { getPeriodEndingOn } from '@steady/domain/time/local-date';
import { mapRead, type Read } from '../../../data/queries/read';
import { useSubjectTime } from '../../../data/subject/use-now';
import { useDoseHistory } from './use-dose-history';

export function useRecentUnmarkedDoses(): Read<DoseOccurrence[]> {
  const { now, today } = useSubjectTime();
  return mapRead(useDoseHistory(getPeriodEndingOn(today, 2)), (doses) =>
    doses.filter((dose) => isRecentUnmarkedDose(dose, now)),
  );
}
