import type { PlannedStep } from '@steady/domain/routines/planned-step';
import { getLocalDate } from '@steady/domain/time/zone';
import { useSubjectTime } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';
import { useDayFormatter } from '../health/use-day-formatter';

/** Null for an untimed step. It names the day unless that is today, so two nights are not confused. */
export function useStepTimeText({ dueAt, zone }: PlannedStep): string | null {
  const { today } = useSubjectTime();
  const { formatInstantTime } = useFormatter();
  const { formatDay } = useDayFormatter();
  if (dueAt === null) return null;
  const date = getLocalDate(dueAt, zone);
  const time = formatInstantTime(dueAt, zone);
  return date === today ? time : `${formatDay(date)}, ${time}`;
}
