import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../data/session/session-context';
import { startLiveSync } from '../../data/sync/live-sync';
import { useDevice } from '../../device/device-context';
import { AppFrame } from './app-frame';
import { ViewerProvider } from './viewer-provider';

/** Sync runs above the viewer, because a change of profile remounts everything below that. */
export function WorkspaceApp() {
  const device = useDevice();
  const { workspace, session } = useSession();
  const [isSyncEnabled, setIsSyncEnabled] = useState(false);
  const enableSync = useCallback(() => setIsSyncEnabled(true), []);

  useEffect(() => {
    if (session && isSyncEnabled) return startLiveSync(workspace, session.token, device);
  }, [workspace, session, device, isSyncEnabled]);

  return (
    <ViewerProvider>
      <AppFrame onFirstReadsDone={enableSync} />
    </ViewerProvider>
  );
}
