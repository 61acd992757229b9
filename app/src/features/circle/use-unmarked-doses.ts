import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { getReadValue } from '../../data/queries/read';
import { useRemoteQuery } from '../../data/queries/use-remote-query';
import { useWorkspace } from '../../data/session/session-context';

/**
 * The latest unmarked dose by owner id, for the people whose doses the account may mark.
 * Undefined until it has been read.
 */
export function useUnmarkedDoses() {
  const { signals } = useWorkspace();
  const queryClient = useQueryClient();
  const people = getReadValue(useRemoteQuery('listUnmarkedDoses', {}))?.people;
  const dosesByOwner = useMemo(
    () =>
      people &&
      new Map(people.flatMap(({ ownerId, dose }) => (dose ? [[ownerId, dose] as const] : []))),
    [people],
  );

  // The query has no `ownerId`, so a new mark would otherwise show only at the next poll.
  useEffect(
    () =>
      signals.subscribe((signal) => {
        if (signal.topic !== 'records' || !dosesByOwner?.has(signal.ownerId)) return;
        void queryClient.invalidateQueries({ queryKey: ['remote', null, 'listUnmarkedDoses'] });
      }),
    [signals, queryClient, dosesByOwner],
  );

  return dosesByOwner;
}
