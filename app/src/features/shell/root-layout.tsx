import { useEffect, useSyncExternalStore } from 'react';
import { getDefaultPreferences } from '../../data/subject/default-preferences';
import { loadI18n } from '../../i18n/i18n';
import { useAreFontsReady } from '../../ui/theme/use-are-fonts-ready';
import { AppCrashed } from './app-crashed';
import { AppFrame } from './app-frame';
import { CrashBoundary } from './crash-boundary';
import { useDependencies } from './dependencies-context';
import { OpenElsewhere } from './open-elsewhere';
import { ViewerProvider } from './viewer-provider';
import { WorkspaceProvider } from './workspace-provider';

/** Long enough for a browser to start SQLite's worker, which needs a free main thread. */
const PRELOAD_DELAY_MS = 20;

export function RootLayout() {
  const { device, sessionManager } = useDependencies();
  const state = useSyncExternalStore(sessionManager.state.subscribe, sessionManager.state.get);
  const areFontsReady = useAreFontsReady();
  useEffect(() => void sessionManager.openWorkspace(), [sessionManager]);
  // The device's language, which is usually the viewer's, loads while the database opens.
  useEffect(() => {
    const timer = setTimeout(() => {
      loadI18n(getDefaultPreferences(device.system).language).catch(() => undefined);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device]);

  if (state.status === 'openElsewhere') return <OpenElsewhere />;
  if (state.status !== 'open' || !areFontsReady) return null;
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
