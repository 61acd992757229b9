import Circle from '@lucide/icons/icons/circle';
import CircleCheck from '@lucide/icons/icons/circle-check';
import type { ViewStyle } from 'react-native';
import { Icon } from '../icon';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { TARGET_SIZE, useTheme } from '../theme/theme';
import { Touchable } from '../touchable';

interface RadioRowProps {
  title: string;
  detail?: string;
  isSelected: boolean;
  onSelect: () => unknown;
  style?: ViewStyle;
}

/** One option of a long list. */
export function RadioRow({ title, detail, isSelected, onSelect, style }: RadioRowProps) {
  const { isLargeText } = useTheme();
  const Layout = isLargeText ? Column : Row;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={detail ? `${title}, ${detail}` : title}
      onPress={onSelect}
      style={[{ paddingVertical: 8 }, style]}
    >
      <Layout gap={isLargeText ? 4 : 12} style={{ minHeight: TARGET_SIZE.small }}>
        <Icon
          glyph={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'primary' : 'line'}
          size={28}
        />
        <Column gap={0} style={!isLargeText && { flex: 1 }}>
          <Text variant="strong">{title}</Text>
          {!!detail && <Text variant="secondary">{detail}</Text>}
        </Column>
      </Layout>
    </Touchable>
  );
}
