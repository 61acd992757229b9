import { Stack } from 'expo-router';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { useTheme } from '../../ui/theme/theme';
import { SimpleModeGate } from '../simple-mode/simple-mode-gate';
import { renderInCrashBoundary } from './crash-boundary';

/** `ScreenWrapper` goes around each screen, inside the navigator, so it can hide one and keep the history. */
export function StackLayout({
  ScreenWrapper = Fragment,
}: {
  ScreenWrapper?: ComponentType<{ children: ReactNode }>;
}) {
  const { colors, reduceMotion } = useTheme();
  return (
    <Stack
      screenLayout={({ route, children }) =>
        renderInCrashBoundary({
          children: (
            <SimpleModeGate routeName={route.name}>
              <ScreenWrapper>{children}</ScreenWrapper>
            </SimpleModeGate>
          ),
        })
      }
      screenOptions={{
        headerShown: false,
        animation: reduceMotion ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
