import { HOUR_MS } from '@steady/domain/time/clock';
import { addDays } from '@steady/domain/time/local-date';
import { getLocalDate } from '@steady/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { useSubjectTime } from '../../data/subject/use-now';
import { describeAge } from '../../i18n/describe-age';
import { useFormatter } from '../../i18n/use-formatter';

/** Formats a past instant: "5 minutes ago" within the hour, and its day and time after that. */
export function useFormatAge(): (instant: number) => string {
  const { t } = useTranslation();
  const { now, zone, today } = useSubjectTime();
  const { formatInstantTime, formatDateTime } = useFormatter();

  return (instant) => {
    if (now - instant < HOUR_MS) return describeAge(now - instant, t);

    const date = getLocalDate(instant, zone);
    const time = formatInstantTime(instant, zone);
    if (date === today) return t('circle.age.today', { time });
    if (date === addDays(today, -1)) return t('circle.age.yesterday', { time });
    return formatDateTime(instant, zone, 'medium');
  };
}
