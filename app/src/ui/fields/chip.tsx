import type { ViewStyle } from 'react-native';
import { Text } from '../text';
import { RADIUS, TARGET_SIZE, useTheme } from '../theme/theme';
import { Touchable } from '../touchable';
import { SelectionMark } from './selection-mark';
import { getSelectionStyle } from './selection-style';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
}

interface ChipProps extends Omit<ChoiceOption<unknown>, 'value'> {
  role: 'radio' | 'checkbox' | 'tab';
  isSelected: boolean;
  onPress: () => unknown;
  style?: ViewStyle;
}

export function Chip({ label, spokenLabel, role, isSelected, onPress, style }: ChipProps) {
  const { colors } = useTheme();
  const isTab = role === 'tab';
  const borderWidth = isSelected ? 2 : 1;
  return (
    <Touchable
      role={role}
      label={spokenLabel ?? label}
      {...(isTab ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      onPress={onPress}
      style={[
        {
          justifyContent: 'center',
          maxWidth: '100%',
          minWidth: TARGET_SIZE.small,
          minHeight: TARGET_SIZE.small,
          paddingHorizontal: (isTab ? 8 : 14) - borderWidth,
          paddingVertical: 8 - borderWidth,
          borderRadius: RADIUS.control,
          ...getSelectionStyle(isSelected, colors),
          borderWidth,
        },
        isTab && !isSelected && { borderColor: colors.surface },
        style,
      ]}
    >
      <Text centered variant="label" color={isSelected ? 'primary' : 'foreground'}>
        {label}
      </Text>
      {isSelected && !isTab && <SelectionMark />}
    </Touchable>
  );
}
