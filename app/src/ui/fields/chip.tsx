import type { ViewStyle } from 'react-native';
import { Text } from '../text';
import { RADIUS, TARGET_SIZE, useTheme } from '../theme/theme';
import { Touchable } from '../touchable';
import { SelectionMark } from './selection-mark';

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

/** Tinted when selected, because a solid fill is kept for the screen's main action. */
export function Chip({ label, spokenLabel, role, isSelected, onPress, style }: ChipProps) {
  const { colors } = useTheme();
  const isTab = role === 'tab';
  const borderWidth = isSelected ? 2 : 1;
  const unselectedBorderColor = isTab ? colors.surface : colors.line;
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
          borderWidth,
          borderColor: isSelected ? colors.primary : unselectedBorderColor,
          backgroundColor: isSelected ? colors.tint : colors.surface,
        },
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
