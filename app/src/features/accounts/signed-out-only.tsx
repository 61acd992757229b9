import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '../../data/session/session-context';
import { useSyncStatus } from '../../data/sync/use-sync-state';

/** Redirects a live session to the home route. An expired session may sign in again. */
export function SignedOutOnly({ children }: { children: ReactNode }) {
  // A later sync can fail for another reason, which must not close the form.
  const [wasExpired] = useState(useSyncStatus() === 'sessionExpired');
  return useWorkspace().account && !wasExpired ? <Redirect href="/" /> : children;
}
