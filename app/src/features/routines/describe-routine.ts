import { getStartTime, type SavedRoutine } from '@steady/domain/routines/saved-routine';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';
import { joinDetails } from '../../i18n/join-details';

export function describeDays(days: readonly number[], t: TFunction, formatter: Formatter): string {
  const orderedDays = formatter.orderedWeekdays.filter((day) => days.includes(day));
  if (orderedDays.length === 0) return t('routines.editor.scheduleKinds.onDemand');
  if (orderedDays.length === 7) return t('routines.everyDay');
  if (orderedDays.join() === '1,2,3,4,5') return t('routines.mondayToFriday');
  return formatter.formatWeekdays(days, 'shortWeekday');
}

export function describeRoutine(saved: SavedRoutine, t: TFunction, formatter: Formatter): string {
  const { days } = saved.routine;
  const startTime = getStartTime(saved);
  return joinDetails(
    days.length > 0 && describeDays(days, t, formatter),
    startTime && formatter.formatTime(startTime),
    t('routines.stepCount', { count: saved.steps.length }),
  );
}

interface StepSummary {
  time: string | null;
  dayOffset?: number;
  durationMin: number;
  essential?: boolean;
}

export function describeStep(step: StepSummary, t: TFunction, formatter: Formatter): string {
  return joinDetails(
    step.time && formatter.formatTime(step.time),
    !!step.time && !!step.dayOffset && t('routines.nextDay'),
    step.durationMin > 0 && formatter.formatDuration(step.durationMin),
    step.essential && t('routines.essential'),
  );
}
