import ChevronRight from '@lucide/icons/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, TARGET_SIZE, useTheme } from './theme/theme';
import { Touchable } from './touchable';

/** A short list on one surface. A list that grows with use belongs in a `FlatList`. */
export function List({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View
      role="list"
      style={{ backgroundColor: colors.surface, borderRadius: RADIUS.panel, paddingHorizontal: 16 }}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View
            key={child.key}
            role="listitem"
            style={index > 0 && { borderTopWidth: 1, borderColor: colors.divider }}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconGlyph;
  /** A picture, in place of `icon`. */
  leading?: ReactNode;
  /** Small buttons. They move below the text when there is no space beside it. */
  actions?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ title, detail, icon, leading, actions, onPress }: ListRowProps) {
  const { textScale, isLargeText } = useTheme();
  const mainStyle = { flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale };
  const Layout = isLargeText ? Column : Row;
  const content = (
    <Layout gap={isLargeText ? 4 : 12} style={{ minHeight: TARGET_SIZE.small, paddingVertical: 4 }}>
      {icon ? <Icon glyph={icon} color="primary" size={24} /> : leading}
      <Column gap={0} style={!isLargeText && { flex: 1 }}>
        <Text variant="strong">{title}</Text>
        {!!detail && <Text variant="secondary">{detail}</Text>}
      </Column>
      {onPress && !actions && !isLargeText && <Icon glyph={ChevronRight} color="mutedForeground" />}
    </Layout>
  );

  return (
    <Row wrap style={{ paddingVertical: 8, justifyContent: 'flex-end' }}>
      {onPress ? (
        <Touchable
          label={detail ? `${title}, ${detail}` : title}
          onPress={onPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {!!actions && (
        <Row wrap style={{ maxWidth: '100%' }}>
          {actions}
        </Row>
      )}
    </Row>
  );
}
