import { getDoseStatus, type DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import { getLocalDate } from '@steady/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details';
import { useFormatter } from '../../i18n/use-formatter';
import { useMarkAuthor } from './use-mark-author';

/** The state of a dose in words, with when and by whom it was marked. Empty while it is upcoming. */
export function useDoseStatusText(dose: DoseOccurrence, now: number): string {
  const { t } = useTranslation();
  const { formatInstantTime, formatDate } = useFormatter();
  const { mark, zone, snoozedUntil } = dose;
  const author = useMarkAuthor(mark);

  if (mark) {
    const markDate = getLocalDate(mark.at, zone);
    return joinDetails(
      t(`health.dose.markedAt.${mark.status}`, { time: formatInstantTime(mark.at, zone) }),
      markDate !== dose.date && formatDate(markDate, 'short'),
      author,
    );
  }
  const status = getDoseStatus(dose, now);
  return joinDetails(
    status !== 'upcoming' && t(`health.dose.status.${status}`),
    snoozedUntil !== null &&
      snoozedUntil > now &&
      t('health.dose.snoozedUntil', { time: formatInstantTime(snoozedUntil, zone) }),
  );
}
