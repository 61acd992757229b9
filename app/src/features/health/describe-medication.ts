import type { Medication } from '@steady/domain/health/medication-schedule';
import type { Score } from '@steady/domain/schedule/score';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/formatter';
import { joinDetails } from '../../i18n/join-details';

export function formatMedicationTitle({ name, dose }: Medication): string {
  // A no-break space keeps an amount on the same line as its unit.
  return dose ? `${name}, ${dose.replace(/(\d) /g, '$1\u00A0')}` : name;
}

function describeFrequency({ frequency }: Medication, t: TFunction, formatter: Formatter): string {
  switch (frequency.kind) {
    case 'weekdays':
      return formatter.formatWeekdays(frequency.days);
    case 'interval':
      return t('health.medication.everyDays', { count: frequency.everyDays });
    default:
      return t(`health.frequency.${frequency.kind}`);
  }
}

/** For example "Every day · 8:00, 20:00 · until 20 Jun 2027". */
export function describeSchedule(
  medication: Medication,
  today: string,
  t: TFunction,
  formatter: Formatter,
): string {
  const { times, startDate, endDate } = medication;
  const formatDate = (date: string) => formatter.formatDate(date, 'medium');
  return joinDetails(
    describeFrequency(medication, t, formatter),
    times.map(({ time }) => formatter.formatTime(time)).join(', '),
    startDate && startDate > today && t('health.medication.from', { date: formatDate(startDate) }),
    endDate && t('health.medication.until', { date: formatDate(endDate) }),
  );
}

export function describeAdherence({ numerator, denominator }: Score, t: TFunction): string {
  if (denominator === 0) return t('health.adherence.none');
  return t('health.adherence.counts', { taken: numerator, count: denominator });
}
