import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../data/session/session-context';
import { useSyncStatus } from '../../data/sync/use-sync-state';

/** Redirects a live session to the home route. An expired session may sign in again. */
export function SignedOutOnly({ children }: { children: ReactNode }) {
  const isExpired = useSyncStatus() === 'sessionExpired';
  return useWorkspace().account && !isExpired ? <Redirect href="/" /> : children;
}
