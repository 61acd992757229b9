import { useEffect, useSyncExternalStore } from 'react';
import { useAreFontsReady } from '../../ui/theme/use-are-fonts-ready';
import { AppCrashed } from './app-crashed';
import { CrashBoundary } from './crash-boundary';
import { useDependencies } from './dependencies-context';
import { OpenElsewhere } from './open-elsewhere';
import { WorkspaceApp } from './workspace-app';
import { WorkspaceProvider } from './workspace-provider';

export function RootLayout() {
  const { sessionManager } = useDependencies();
  const state = useSyncExternalStore(sessionManager.state.subscribe, sessionManager.state.get);
  const areFontsReady = useAreFontsReady();
  useEffect(() => void sessionManager.openWorkspace(), [sessionManager]);

  if (state.status === 'openElsewhere') return <OpenElsewhere />;
  if (state.status !== 'open' || !areFontsReady) return null;
  return (
    // The key discards every screen's state when the account changes.
    <CrashBoundary
      key={state.workspace.instanceId}
      renderFallback={(retry) => <AppCrashed onRetry={retry} />}
    >
      <WorkspaceProvider state={state}>
        <WorkspaceApp />
      </WorkspaceProvider>
    </CrashBoundary>
  );
}
