import { View } from 'react-native';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { MIN_BAR_LENGTH } from './chart-day';

/** `fraction` is the share of the parent's width, from 0 to 1. */
export function HorizontalBar({ fraction }: { fraction: number }) {
  return (
    <View
      style={{
        width: `${100 * fraction}%`,
        minWidth: MIN_BAR_LENGTH,
        height: 12,
        borderRadius: RADIUS.pill,
        backgroundColor: useTheme().colors.primary,
      }}
    />
  );
}
