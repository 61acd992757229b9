import { Stack } from 'expo-router';
import { useTheme } from '../../ui/theme/theme';

export function StackLayout() {
  const { colors, reduceMotion } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: reduceMotion ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.ground },
      }}
    />
  );
}
