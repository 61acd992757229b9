import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../data/session/session-context';

export function AccountRequired({ children }: { children: ReactNode }) {
  return useWorkspace().account ? children : <Redirect href="/welcome" />;
}
