import { getAppointmentDate, type AppointmentTiming } from '@steady/domain/health/appointments';
import { countDaysBetween } from '@steady/domain/time/local-date';
import { getLocalDate } from '@steady/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { useSubjectDay } from '../../data/subject/use-now';
import { useFormatter } from '../../i18n/use-formatter';

/** Formats dates relative to the subject's today, with the year only when it differs. */
export function useDayFormatter() {
  const { t } = useTranslation();
  const { formatDate, formatInstantTime } = useFormatter();
  const { today, zone } = useSubjectDay();

  function formatDay(date: string): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    if (dayOffset === -1) return t('common.yesterday');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full');
  }

  const formatDayAndTime = (instant: number) =>
    `${formatDay(getLocalDate(instant, zone))}, ${formatInstantTime(instant, zone)}`;

  const formatAppointmentTime = (appointment: AppointmentTiming) =>
    appointment.start === null
      ? t('health.appointment.allDayOn', { day: formatDay(getAppointmentDate(appointment, zone)) })
      : formatDayAndTime(appointment.start);

  return { formatDay, formatDayAndTime, formatAppointmentTime };
}
