import { getLatestValue } from '@steady/domain/schedule/timeline';
import { useEffect } from 'react';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { useZones } from '../../data/subject/subject-provider';
import { useDevice } from '../../device/device-context';
import { countAppVisit } from './count-app-visit';

/** Counts a visit at launch and on each return to the foreground. */
export function ActivityCounter() {
  const { system } = useDevice();
  const workspace = useWorkspace();
  const { ownerId } = useSubject();
  const zone = getLatestValue(useZones());

  useEffect(() => {
    function handleVisit(): void {
      // A storage failure has its own banner, and a lost count needs no second one.
      countAppVisit(workspace, ownerId, zone).catch(() => undefined);
    }
    if (!system.isInBackground()) handleVisit();
    return system.onResume(handleVisit);
  }, [system, workspace, ownerId, zone]);
  return null;
}
