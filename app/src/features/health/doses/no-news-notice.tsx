import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import { isAwaitingSync } from '@steady/domain/insights/schedule-statistics';
import { getLocalDate } from '@steady/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { useSubjectTime } from '../../../data/subject/use-now';
import { useFormatter } from '../../../i18n/use-formatter';
import { Notice } from '../../../ui/notice';
import { useLinkedPerson } from '../../circle/linked-person-context';

/** Warns a caregiver that an unmarked dose may be marked on a device that has not synced. */
export function NoNewsNotice({ doses }: { doses: DoseOccurrence[] }) {
  const { t } = useTranslation();
  const { now, today, zone } = useSubjectTime();
  const { formatInstantTime, formatDateTime } = useFormatter();
  const lastSyncAt = useLinkedPerson()?.lastSyncAt;
  if (!lastSyncAt || !isAwaitingSync(doses, lastSyncAt, now)) return null;

  const formatSyncTime =
    getLocalDate(lastSyncAt, zone) === today ? formatInstantTime : formatDateTime;
  return (
    <Notice
      title={t('health.dose.noNewsTitle', { time: formatSyncTime(lastSyncAt, zone) })}
      text={t('health.dose.noNewsText')}
    />
  );
}
