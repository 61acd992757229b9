import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { getDefaultPreferences } from '../../data/subject/default-preferences';
import { useDevice } from '../../device/device-context';
import { SCROLL_TAB_INDEX } from '../../ui/screen';
import { useTheme } from '../../ui/theme/theme';
import { Logo } from '../accounts/logo';
import { AppearanceProvider } from './appearance-provider';

function CenteredContent({ children }: { children: ReactNode }) {
  const backgroundColor = useTheme().colors.background;
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor }}>
      <ScrollView
        tabIndex={SCROLL_TAB_INDEX}
        contentContainerStyle={{
          flexGrow: 1,
          alignSelf: 'center',
          width: '100%',
          maxWidth: 480,
          justifyContent: 'center',
          gap: 24,
          padding: 16,
        }}
      >
        <Logo />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

/** A page that needs no workspace and no navigator. It takes the device's language and theme. */
export function StandalonePage({ children }: { children: ReactNode }) {
  const { system } = useDevice();
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppearanceProvider preferences={getDefaultPreferences(system)}>
      <CenteredContent>{children}</CenteredContent>
    </AppearanceProvider>
  );
}
