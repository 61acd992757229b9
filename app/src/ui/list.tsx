import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, TARGET_SIZE, useTheme } from './theme/theme';
import { Touchable } from './touchable';

/** A short list on one surface. A list that grows with use belongs in a `ListScreen`. */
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

interface ListSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** An item of a `ListScreen` with `isJoined`. Consecutive segments look like one `List`. */
export function ListSegment({ isFirst, isLast, children }: ListSegmentProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface, paddingHorizontal: 16 },
        isFirst && { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
        isLast && { borderBottomLeftRadius: RADIUS.panel, borderBottomRightRadius: RADIUS.panel },
      ]}
    >
      <View style={!isFirst && { borderTopWidth: 1, borderColor: colors.divider }}>{children}</View>
    </View>
  );
}

interface ListRowProps {
  title: string;
  detail?: string;
  /** Replaces `detail` for screen readers, where it relies on a heading above the row. */
  spokenDetail?: string;
  icon?: IconGlyph;
  /** A picture, in place of `icon`. */
  leading?: ReactNode;
  /** Small buttons. They move below the text when there is no space beside it. */
  actions?: ReactNode;
  /** Set for a row that shows more below itself when pressed. */
  isExpanded?: boolean;
  onPress?: () => unknown;
}

function getChevron(isExpanded: boolean | undefined): IconGlyph {
  if (isExpanded === undefined) return ChevronRight;
  return isExpanded ? ChevronUp : ChevronDown;
}

export function ListRow({
  title,
  detail,
  spokenDetail = detail,
  icon,
  leading,
  actions,
  isExpanded,
  onPress,
}: ListRowProps) {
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
      {onPress && !actions && !isLargeText && (
        <Icon glyph={getChevron(isExpanded)} color="mutedForeground" />
      )}
    </Layout>
  );

  return (
    <Row wrap style={{ paddingVertical: 8, justifyContent: 'flex-end' }}>
      {onPress ? (
        <Touchable
          label={spokenDetail ? `${title}, ${spokenDetail}` : title}
          aria-expanded={isExpanded}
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
