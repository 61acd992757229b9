import { Stack } from 'expo-router';
import { useTheme } from '../../ui/theme/theme';
import { renderInCrashBoundary } from './crash-boundary';

export function StackLayout() {
  const { colors, reduceMotion } = useTheme();
  return (
    <Stack
      screenLayout={renderInCrashBoundary}
      screenOptions={{
        headerShown: false,
        animation: reduceMotion ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.ground },
      }}
    />
  );
}
