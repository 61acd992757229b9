import {
  FREE_ENTITLEMENT,
  isPaidPlanActive,
  type Entitlement,
} from '@steady/domain/plans/entitlement';
import { useQuery } from '@tanstack/react-query';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useWorkspace } from '../../data/session/session-context';
import { useNow } from '../../data/subject/use-now';
import { useBilling } from './use-billing';

const entitlementValue: LocalValue<Entitlement> = {
  key: 'entitlement',
  defaultValue: FREE_ENTITLEMENT,
};

/**
 * The account's last known entitlement, refreshed on each `account` signal. It works offline until
 * it expires. It only decides what to show: the server checks the plan itself.
 */
export function useEntitlement(): Entitlement & { isPaid: boolean } {
  const { account, callApi } = useWorkspace();
  const billing = useBilling();
  const [cached, setCached] = useLocalValue(entitlementValue);
  useQuery({
    queryKey: ['remote', null, 'entitlement'],
    enabled: account !== null,
    async queryFn({ signal }) {
      const entitlement = await (billing?.getEntitlement() ?? callApi('getEntitlement', {}));
      if (!signal.aborted) setCached(entitlement);
      return entitlement;
    },
  });
  const isPaid = isPaidPlanActive(cached, useNow());
  return { ...(isPaid ? cached : FREE_ENTITLEMENT), isPaid };
}
