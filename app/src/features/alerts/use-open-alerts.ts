import type { ReceivedAlert } from '@steady/domain/alerts/alert';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useViewer } from '../../data/subject/viewer';

/** The latest open alert of each supported person, newest first. */
export function useOpenAlerts(): ReceivedAlert[] {
  const { role } = useViewer().preferences;
  const read = useRemoteQuery(
    'listOpenAlerts',
    {},
    {
      // A caregiver keeps polling, in case the socket has disconnected with no close event.
      needsPolling: ({ alerts }) => alerts.length > 0 || role === 'caregiver',
    },
  );
  return getReadValue(read)?.alerts ?? [];
}
