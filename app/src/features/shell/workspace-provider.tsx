import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { createQueryClient, refreshQueriesOnChange } from '../../data/queries/query-client';
import { watchDeviceZone } from '../../data/session/record-zone-change';
import { SessionContext } from '../../data/session/session-context';
import type { OpenSessionState } from '../../data/session/session-manager';
import { useDependencies } from './dependencies-context';

export function WorkspaceProvider({
  state,
  children,
}: {
  state: OpenSessionState;
  children: ReactNode;
}) {
  const { device, sessionManager } = useDependencies();
  const { workspace } = state;
  const [queryClient] = useState(createQueryClient);
  const contextValue = useMemo(
    () => ({ ...state, manager: sessionManager }),
    [state, sessionManager],
  );

  // A layout effect subscribes before any child's effect can write.
  useLayoutEffect(() => refreshQueriesOnChange(queryClient, workspace), [queryClient, workspace]);
  useEffect(() => watchDeviceZone(workspace, device), [workspace, device]);

  return (
    <SessionContext value={contextValue}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
