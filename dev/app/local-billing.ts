import type { CreateBilling } from '@steady/app/data/billing/billing-service';
import type { Network } from '@steady/app/device/network/types';

export function createLocalBilling(_network: Network): CreateBilling {
  return () => ({});
}
