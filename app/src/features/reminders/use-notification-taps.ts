import { useEffect } from 'react';
import { useWorkspace } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { openDestination } from '../family/destination';
import { findDestination } from './find-destination';

/** Opens what a tapped notification is about, in the profile that it belongs to. */
export function useNotificationTaps(): void {
  const { notifications, clock, system } = useDevice();
  const workspace = useWorkspace();

  useEffect(
    () =>
      notifications.onTap((notification) => {
        const found = findDestination(notification, clock.now(), system.getLocaleSettings().zone);
        if (found && workspace.listOwnerIds().includes(found.viewerId)) {
          openDestination(workspace, found);
        }
      }),
    [notifications, clock, system, workspace],
  );
}
