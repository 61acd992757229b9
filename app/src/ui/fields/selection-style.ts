import type { ViewStyle } from 'react-native';
import type { Palette } from '../theme/palettes';

/** A selected option is tinted, because a solid fill is kept for the screen's main action. */
export function getSelectionStyle(isSelected: boolean | undefined, colors: Palette): ViewStyle {
  return {
    borderWidth: 1,
    borderColor: isSelected ? colors.primary : colors.line,
    backgroundColor: isSelected ? colors.tint : colors.surface,
  };
}
