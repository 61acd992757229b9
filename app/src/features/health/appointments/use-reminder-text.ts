import { MINUTES_PER_DAY } from '@steady/domain/time/wall-time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/use-formatter';

const TIMED_REMINDERS = [0, 15, 30, 60, 120, MINUTES_PER_DAY];
const ALL_DAY_REMINDERS = [0, MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];

/** The usual choices, plus `reminderMin` if an imported file gave another value. */
export function listReminderChoices(isAllDay: boolean, reminderMin: number | null) {
  const choices = new Set([...(isAllDay ? ALL_DAY_REMINDERS : TIMED_REMINDERS), reminderMin ?? 0]);
  return [null, ...[...choices].sort((a, b) => a - b)];
}

export function useReminderText(isAllDay: boolean): (reminderMin: number | null) => string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return (reminderMin) => {
    if (reminderMin === null) return t('health.appointment.noReminder');
    if (reminderMin === 0) {
      return t(
        isAllDay ? 'health.appointment.reminderOnTheDay' : 'health.appointment.reminderAtStart',
      );
    }
    const duration =
      reminderMin % MINUTES_PER_DAY === 0
        ? t('health.appointment.days', { count: reminderMin / MINUTES_PER_DAY })
        : formatDuration(reminderMin);
    return t('health.appointment.reminderBefore', { duration });
  };
}
