import { loadDoseOccurrences } from '@steady/domain/health/dose-occurrences';
import type { ScorableOccurrence } from '@steady/domain/insights/schedule-statistics';
import { loadStepOccurrences } from '@steady/domain/routines/step-occurrences';
import type { Period } from '@steady/domain/time/local-date';
import type { Read } from '../../data/queries/read';
import { useRecordQuery } from '../../data/queries/use-records';
import { useZones } from '../../data/subject/subject-provider';

const LOADERS = { steps: loadStepOccurrences, doses: loadDoseOccurrences };
export type OccurrenceKind = keyof typeof LOADERS;

export function useOccurrences(kind: OccurrenceKind, period: Period): Read<ScorableOccurrence[]> {
  const zones = useZones();
  return useRecordQuery<ScorableOccurrence[]>(['scorable', kind, period, zones], (reader) =>
    LOADERS[kind](reader, zones, period),
  );
}
