import type { ReceivedAlert } from '@steady/domain/alerts/alert';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';

/** The latest open alert of each supported person, newest first. */
export function useOpenAlerts(): ReceivedAlert[] {
  return getReadValue(useRemoteQuery('listOpenAlerts', {}))?.alerts ?? [];
}
