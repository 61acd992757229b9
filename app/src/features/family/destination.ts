import { router } from 'expo-router';
import { useEffect } from 'react';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { switchProfile } from '../../data/profiles/switch-profile';
import { useWorkspace } from '../../data/session/session-context';
import type { Workspace } from '../../data/session/workspace';
import { useViewer } from '../../data/subject/viewer';

export interface Destination {
  /** The person whose profile shows `path`. */
  viewerId: string;
  path: string;
}

/** Outside React's state, because changing profile remounts every component. */
const destinationValue: LocalValue<Destination | null> = {
  key: 'destination',
  defaultValue: null,
  isMemoryOnly: true,
};

/** Changes person if it has to, then opens the route. */
export function openDestination({ localValues }: Workspace, destination: Destination): void {
  void localValues.set(destinationValue, destination);
}

/** Executes `openDestination`. */
export function useFollowDestination(): void {
  const workspace = useWorkspace();
  const { subject, isSimpleMode } = useViewer();
  const [destination] = useLocalValue(destinationValue);

  useEffect(() => {
    if (!destination) return;
    const { viewerId, path } = destination;
    if (viewerId !== subject.ownerId && !isSimpleMode) {
      // If storing it fails, the profile still changes until the app closes.
      switchProfile(workspace, viewerId).catch(() => undefined);
      return;
    }
    void workspace.localValues.set(destinationValue, null);
    // In simple mode, someone else's reminder must not interrupt a routine.
    if (viewerId !== subject.ownerId) return;
    router.navigate(!isSimpleMode || path.startsWith('/follow/') ? path : '/');
  }, [destination, subject, isSimpleMode, workspace]);
}
