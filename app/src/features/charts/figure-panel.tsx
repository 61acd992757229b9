import Lock from '@lucide/icons/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Read } from '../../data/queries/read';
import { Icon } from '../../ui/icon';
import { Panel, Row } from '../../ui/layout';
import { ReadView } from '../../ui/read-view';
import { Text } from '../../ui/text';

interface FigurePanelProps<Value> {
  title: string;
  read: Read<Value>;
  style?: StyleProp<ViewStyle>;
  children: (value: Value) => ReactNode;
}

/** A titled chart or figure. The title stays in every state, so each state names its section. */
export function FigurePanel<Value>({ title, read, style, children }: FigurePanelProps<Value>) {
  const { t } = useTranslation();
  return (
    <Panel role="region" aria-label={title} gap={8} style={style}>
      <Text variant="label" headingLevel={2}>
        {title}
      </Text>
      {read.status === 'notShared' ? (
        <Row>
          <Icon glyph={Lock} />
          <Text>{t('common.notShared')}</Text>
        </Row>
      ) : (
        <ReadView read={read}>{children}</ReadView>
      )}
    </Panel>
  );
}

/** A chart's headline figure, and the counts behind it. */
export function FigureSummary({ figure, text }: { figure: string; text: string }) {
  return (
    <Row wrap style={{ alignItems: 'baseline', rowGap: 0 }}>
      <Text variant="heading">{figure}</Text>
      <Text variant="secondary">{text}</Text>
    </Row>
  );
}
