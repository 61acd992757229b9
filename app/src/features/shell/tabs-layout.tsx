import { Tabs } from 'expo-router/js-tabs';
import { useTheme } from '../../ui/theme/theme';
import { renderInCrashBoundary } from './crash-boundary';
import { NavigationBar } from './navigation-bar';

export function TabsLayout() {
  const { colors, isWide } = useTheme();
  return (
    <Tabs
      screenLayout={renderInCrashBoundary}
      tabBar={() => !isWide && <NavigationBar />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.ground } }}
    />
  );
}
