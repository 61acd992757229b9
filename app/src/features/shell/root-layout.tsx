import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useSyncExternalStore } from 'react';
import { AppCrashed } from './app-crashed';
import { AppFrame } from './app-frame';
import { CrashBoundary } from './crash-boundary';
import { useDependencies } from './dependencies-context';
import { OpenElsewhere } from './open-elsewhere';
import { ViewerProvider } from './viewer-provider';
import { WorkspaceProvider } from './workspace-provider';

export function RootLayout() {
  const { sessionManager } = useDependencies();
  const state = useSyncExternalStore(sessionManager.state.subscribe, sessionManager.state.get);
  const [areFontsLoaded, fontError] = useFonts({
    AtkinsonHyperlegibleNext_400Regular,
    AtkinsonHyperlegibleNext_700Bold,
  });
  useEffect(() => void sessionManager.openWorkspace(), [sessionManager]);

  if (state.status === 'openElsewhere') return <OpenElsewhere />;
  if (state.status !== 'open' || (!areFontsLoaded && !fontError)) return null;
  return (
    // The key discards every screen's state when the account changes.
    <CrashBoundary
      key={state.workspace.instanceId}
      renderFallback={(retry) => <AppCrashed onRetry={retry} />}
    >
      <WorkspaceProvider state={state}>
        <ViewerProvider>
          <AppFrame />
        </ViewerProvider>
      </WorkspaceProvider>
    </CrashBoundary>
  );
}
