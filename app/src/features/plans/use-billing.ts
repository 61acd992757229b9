import { useMemo } from 'react';
import type { BillingService } from '../../data/billing/billing-service';
import { useSession } from '../../data/session/session-context';
import { useDependencies } from '../shell/dependencies-context';

/** Null when signed out, or if the entry point injected no billing. */
export function useBilling(): BillingService | null {
  const { createBilling } = useDependencies();
  const { session } = useSession();
  return useMemo(
    () => session && createBilling && createBilling(session),
    [createBilling, session],
  );
}
