import { router } from 'expo-router';
import { useEffect } from 'react';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useWorkspace } from '../../data/session/session-context';
import { activeProfileIdValue } from '../../data/session/workspace';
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
  const { localValues, personId, listOwnerIds } = useWorkspace();
  const viewerId = useViewer().subject.ownerId;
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
    if (destination.viewerId === viewerId) {
      void localValues.set(destinationValue, null);
      router.navigate(destination.path);
    } else {
      const profileId = destination.viewerId === personId ? null : destination.viewerId;
      // If storing it fails, the profile still changes until the app closes.
      localValues.set(activeProfileIdValue, profileId).catch(() => undefined);
    }
  }, [destination, viewerId, localValues, personId]);
}
