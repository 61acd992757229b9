import Lightbulb from '@lucide/icons/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme/theme';
import { FigurePanel } from '../charts/figure-panel';
import { usePatternSentences } from './use-pattern-sentences';

const MAX_PATTERN_COUNT = 5;

function PatternList({ sentences }: { sentences: string[] }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  if (sentences.length === 0) return <Text>{t('insights.patterns.empty')}</Text>;
  return (
    <Column>
      {sentences.slice(0, MAX_PATTERN_COUNT).map((sentence) => (
        <Row key={sentence} gap={12} style={{ alignItems: 'flex-start' }}>
          {!isLargeText && <Icon glyph={Lightbulb} />}
          <Text>{sentence}</Text>
        </Row>
      ))}
      <Text variant="secondary">{t('insights.patterns.notCause')}</Text>
    </Column>
  );
}

export function PatternsPanel() {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.tint;
  const read = usePatternSentences();
  return (
    <FigurePanel title={t('insights.patterns.title')} read={read} style={{ backgroundColor }}>
      {(sentences) => <PatternList sentences={sentences} />}
    </FigurePanel>
  );
}
