import { getValueAt } from '@steady/domain/schedule/timeline';
import { addDays } from '@steady/domain/time/local-date';
import { getLocalDate } from '@steady/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { useZones } from '../data/subject/subject-provider';
import { useSubjectDay } from '../data/subject/use-now';
import { useFormatter } from './use-formatter';

/**
 * Returns a function that formats an instant in the subject's zone, with its day unless that is
 * today or `omitsDay` is set.
 */
export function useFormatInstant({ omitsDay = false } = {}): (instant: number) => string {
  const { t } = useTranslation();
  const { formatInstantTime, formatDateTime } = useFormatter();
  const { today } = useSubjectDay();
  const zones = useZones();
  return (instant) => {
    const zone = getValueAt(zones, instant);
    const date = getLocalDate(instant, zone);
    const time = formatInstantTime(instant, zone);
    if (omitsDay || date === today) return time;
    return date === addDays(today, -1)
      ? `${t('common.yesterday')}, ${time}`
      : formatDateTime(instant, zone);
  };
}
