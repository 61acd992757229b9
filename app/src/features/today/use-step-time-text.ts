import type { PlannedStep } from '@steady/domain/routines/planned-step';
import { getLatestValue } from '@steady/domain/schedule/timeline';
import { useZones } from '../../data/subject/subject-provider';
import { useFormatter } from '../../i18n/use-formatter';

/** Null for an untimed step. */
export function useStepTimeText({ dueAt, zone }: PlannedStep, now: number): string | null {
  const { formatDueTime } = useFormatter();
  const currentZone = getLatestValue(useZones());
  return dueAt === null ? null : formatDueTime({ dueAt, zone }, { now, zone: currentZone });
}
