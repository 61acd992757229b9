import { createApiClient } from '@steady/app/data/api/api-client';
import type { CreateBilling } from '@steady/app/data/billing/billing-service';
import type { Network } from '@steady/app/device/network/types';
import { DEFAULT_TIMEOUT_MS } from '@steady/domain/api/endpoint';
import { ApiError, errorBodySchema } from '@steady/domain/api/errors';
import { OFFERINGS, type PlanId } from '@steady/domain/plans/offerings';
import { GRANT_PATH } from '../billing/grant-path';

const PAYMENT_NOTICE = {
  en: 'This is a test version. Nothing is charged.',
  es: 'Esta es una versión de prueba. No se cobra nada.',
};

async function requestGrant(network: Network, token: string, planId: PlanId): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DEFAULT_TIMEOUT_MS);
  const response = await network
    .fetch(network.apiUrl + GRANT_PATH, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify({ planId }),
      signal: controller.signal,
    })
    .catch(() => {
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
    })
    .finally(() => clearTimeout(timer));
  if (response.status === 200) return;
  const { code, message } = errorBodySchema.parse(JSON.parse(await response.text()));
  throw new ApiError(code, message);
}

/** Grants whatever is chosen, through the dev server. */
export function createLocalBilling(network: Network): CreateBilling {
  return ({ token }) => {
    const callApi = createApiClient(network, token);
    const getEntitlement = () => callApi('getEntitlement', {});
    return {
      paymentNotice: PAYMENT_NOTICE,
      getOfferings: () => Promise.resolve(OFFERINGS),
      async purchase(planId) {
        await requestGrant(network, token, planId);
        return 'purchased';
      },
      // There are no store receipts to send: the server already holds every purchase.
      restorePurchases: getEntitlement,
      getEntitlement,
    };
  };
}
