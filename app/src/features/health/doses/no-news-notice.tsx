import type { DoseOccurrence } from '@steady/domain/health/dose-occurrences';
import { isAwaitingSync } from '@steady/domain/insights/schedule-statistics';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../data/subject/use-now';
import { useFormatInstant } from '../../../i18n/use-format-instant';
import { Notice } from '../../../ui/notice';
import { useLinkedPerson } from '../../circle/linked-person-context';

/** Warns a caregiver that an unmarked dose may be marked on a device that has not synced. */
export function NoNewsNotice({ doses }: { doses: DoseOccurrence[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const formatInstant = useFormatInstant();
  const lastSyncAt = useLinkedPerson()?.lastSyncAt;
  if (!lastSyncAt || !isAwaitingSync(doses, lastSyncAt, now)) return null;

  return (
    <Notice
      title={t('health.dose.noNewsTitle', { time: formatInstant(lastSyncAt) })}
      text={t('health.dose.noNewsText')}
    />
  );
}
