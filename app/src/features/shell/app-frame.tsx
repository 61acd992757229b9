import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWorkspace } from '../../data/session/session-context';
import { Banner } from '../../ui/banner';
import { BannerArea } from '../../ui/banner-area';
import { createLazyComponent } from '../../ui/lazy-screen';
import { useTheme } from '../../ui/theme/theme';
import { QuietBanner } from '../cards/quiet-banner';
import { ProfileBar } from '../family/profile-bar';
import { CrashBoundary } from './crash-boundary';
import { MessageReset } from './message-reset';
import { NavigationBar } from './navigation-bar';
import { StackLayout } from './stack-layout';
import { StorageBanner } from './storage-banner';
import { useAreFirstReadsDone } from './use-are-first-reads-done';

const AccountServices = createLazyComponent(
  async () => (await import('../lazy-exports')).AccountServices,
);

export function AppFrame({ onFirstReadsDone }: { onFirstReadsDone: () => void }) {
  const { colors, isDark, isWide } = useTheme();
  const { t } = useTranslation();
  const { account } = useWorkspace();
  const areFirstReadsDone = useAreFirstReadsDone();
  useEffect(() => hideSplashScreen(), []);
  useEffect(() => {
    if (areFirstReadsDone) onFirstReadsDone();
  }, [areFirstReadsDone, onFirstReadsDone]);

  return (
    // Android draws edge to edge and no longer resizes the window, so both phones need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1, flexDirection: 'row' }}>
        {isWide && <NavigationBar />}
        <View role="main" style={{ flex: 1 }}>
          <ProfileBar />
          <BannerArea>
            <StorageBanner />
            <QuietBanner />
            <CrashBoundary
              renderFallback={(retry) => (
                <Banner
                  text={t('shell.servicesStopped')}
                  actions={[{ label: t('common.retry'), onPress: retry }]}
                />
              )}
            >
              {account && areFirstReadsDone && <AccountServices />}
            </CrashBoundary>
          </BannerArea>
          <StackLayout />
          <MessageReset />
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
