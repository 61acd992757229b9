import { listUniqueTags } from '@steady/domain/tags';
import { useTranslation } from 'react-i18next';
import { getReadValue } from '../../data/queries/read';
import { useRecords } from '../../data/queries/use-records';

const RECENT_ENTRY_COUNT = 100;

export type KnownTags = ReturnType<typeof useKnownTags>;

/** The user's own triggers and behaviours, most recent first, and then some common ones. */
export function useKnownTags() {
  const { t } = useTranslation();
  const entries =
    getReadValue(useRecords('emotionEntry', { order: 'desc', limit: RECENT_ENTRY_COUNT })) ?? [];
  return {
    triggers: listUniqueTags([
      ...entries.map(({ trigger }) => trigger),
      ...Object.values(t('emotions.suggestedTriggers', { returnObjects: true })),
    ]),
    behaviors: listUniqueTags([
      ...entries.flatMap(({ behaviors }) => behaviors),
      ...Object.values(t('emotions.suggestedBehaviors', { returnObjects: true })),
    ]),
  };
}
