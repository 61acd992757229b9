import { useEffect } from 'react';
import { useSession } from '../../data/session/session-context';
import { startLiveSync } from '../../data/sync/live-sync';
import { useDevice } from '../../device/device-context';

/** Keeps the signed-in account in sync while it is mounted. */
export function LiveSync() {
  const device = useDevice();
  const { workspace, session } = useSession();
  useEffect(
    () => (session ? startLiveSync(workspace, session.token, device) : undefined),
    [workspace, session, device],
  );
  return null;
}
