import { Tabs } from 'expo-router/js-tabs';
import { useTheme } from '../../ui/theme/theme';
import { SimpleModeGate } from '../simple-mode/simple-mode-gate';
import { renderInCrashBoundary } from './crash-boundary';
import { NavigationBar } from './navigation-bar';

export function TabsLayout() {
  const { colors, isWide } = useTheme();
  return (
    <Tabs
      screenLayout={({ route, children }) =>
        renderInCrashBoundary({
          children: <SimpleModeGate routeName={route.name}>{children}</SimpleModeGate>,
        })
      }
      tabBar={() => !isWide && <NavigationBar />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    />
  );
}
