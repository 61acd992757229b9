import type { EmotionEntry } from '@steady/domain/entities/emotions';
import { countTriggers } from '@steady/domain/insights/emotion-statistics';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { HorizontalBar } from '../charts/horizontal-bar';

const MAX_TRIGGER_COUNT = 5;

/** Horizontal bars under real text, so a long trigger wraps and the chart is its own table. */
export function TriggerChart({ entries }: { entries: EmotionEntry[] }) {
  const { t } = useTranslation();
  const triggers = countTriggers(entries).slice(0, MAX_TRIGGER_COUNT);
  const [mostFrequent] = triggers;
  if (!mostFrequent) return <Text>{t('insights.triggers.empty')}</Text>;

  return (
    <Column>
      <Text variant="secondary">
        {t('insights.triggers.summary', {
          name: mostFrequent.tag,
          numerator: mostFrequent.count,
          count: entries.length,
        })}
      </Text>
      <Column role="table" aria-label={t('insights.triggers.title')}>
        {triggers.map(({ tag, count }) => (
          <Column key={tag} gap={4}>
            <Row role="row" style={{ justifyContent: 'space-between' }}>
              <Text role="rowheader" variant="secondary" color="foreground">
                {tag}
              </Text>
              <Text role="cell" variant="label" style={{ flexShrink: 0 }}>
                {count}
              </Text>
            </Row>
            <HorizontalBar fraction={count / mostFrequent.count} />
          </Column>
        ))}
      </Column>
    </Column>
  );
}
