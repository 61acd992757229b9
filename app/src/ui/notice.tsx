import Info from '@lucide/icons/icons/info';
import type { ReactNode } from 'react';
import { Icon, type IconGlyph } from './icon';
import { Column, Panel, Row, type PanelTone } from './layout';
import { Text } from './text';
import { useTheme } from './theme/theme';

interface NoticeProps {
  title: string;
  text?: string;
  icon?: IconGlyph;
  tone?: PanelTone;
  /** Small buttons. */
  children?: ReactNode;
}

export function Notice({ title, text, icon = Info, tone = 'notice', children }: NoticeProps) {
  const { isLargeText } = useTheme();
  return (
    <Panel tone={tone}>
      <Row gap={12} role="status">
        {!isLargeText && <Icon glyph={icon} size={24} />}
        <Column gap={0} style={{ flex: 1 }}>
          <Text variant="strong">{title}</Text>
          {!!text && <Text variant="secondary">{text}</Text>}
        </Column>
      </Row>
      {!!children && <Row wrap>{children}</Row>}
    </Panel>
  );
}
