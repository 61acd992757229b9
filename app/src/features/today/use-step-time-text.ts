import type { PlannedStep } from '@steady/domain/routines/planned-step';
import { getLocalDate } from '@steady/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';

/** Null for an untimed step. It names the day unless that is today, so two nights are not confused. */
export function useStepTimeText({ dueAt, zone }: PlannedStep, now: number): string | null {
  const { t } = useTranslation();
  const { formatInstantTime } = useFormatter();
  if (dueAt === null) return null;
  const date = getLocalDate(dueAt, zone);
  const today = getLocalDate(now, zone);
  const time = formatInstantTime(dueAt, zone);
  if (date === today) return time;
  return `${t(date < today ? 'common.yesterday' : 'common.tomorrow')}, ${time}`;
}
