import { router } from 'expo-router';
import { useEffect } from 'react';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { switchProfile } from '../../data/profiles/switch-profile';
import { useWorkspace } from '../../data/session/session-context';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';
import { findDestination, type Destination } from './find-destination';

/** Outside React's state, because changing profile remounts every component. */
const destinationValue: LocalValue<Destination | null> = {
  key: 'notificationDestination',
  defaultValue: null,
  isMemoryOnly: true,
};

/** Opens what a tapped notification is about, in the profile that it belongs to. */
export function useNotificationTaps(): void {
  const { notifications, clock, system } = useDevice();
  const workspace = useWorkspace();
  const { localValues, listOwnerIds } = workspace;
  const { subject, isSimpleMode } = useViewer();
  const viewerId = subject.ownerId;
  const [destination] = useLocalValue(destinationValue);

  useEffect(
    () =>
      notifications.onTap((notification) => {
        const found = findDestination(notification, clock.now(), system.getLocaleSettings().zone);
        if (found && listOwnerIds().includes(found.viewerId))
          void localValues.set(destinationValue, found);
      }),
    [notifications, clock, system, localValues, listOwnerIds],
  );

  useEffect(() => {
    if (!destination) return;
    const isForViewer = destination.viewerId === viewerId;
    if (isSimpleMode) {
      void localValues.set(destinationValue, null);
      // Anything else is behind the PIN, and someone else's reminder must not interrupt a routine.
      if (isForViewer)
        router.navigate(destination.path.startsWith('/follow/') ? destination.path : '/');
    } else if (isForViewer) {
      void localValues.set(destinationValue, null);
      router.navigate(destination.path);
    } else {
      // If storing it fails, the profile still changes until the app closes.
      switchProfile(workspace, destination.viewerId).catch(() => undefined);
    }
  }, [destination, viewerId, isSimpleMode, localValues, workspace]);
}
