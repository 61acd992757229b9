import {
  isAwaitingSync,
  type ScorableOccurrence,
} from '@steady/domain/insights/schedule-statistics';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/subject/use-now';
import { Text } from '../../ui/text';
import { useLinkedPerson } from '../circle/linked-person-context';
import { useFormatInstant } from '../../i18n/use-format-instant';

/** Goes beside a figure that may be low only because the owner's device has not synced. */
export function NoNewsNote({ occurrences }: { occurrences: ScorableOccurrence[] }) {
  const { t } = useTranslation();
  const lastSyncAt = useLinkedPerson()?.lastSyncAt ?? null;
  const now = useNow();
  const formatInstant = useFormatInstant();
  if (lastSyncAt === null || !isAwaitingSync(occurrences, lastSyncAt, now)) return null;
  return (
    <Text variant="label">{t('insights.noNewsSince', { time: formatInstant(lastSyncAt) })}</Text>
  );
}
