import { requireFullAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { loadQuotaStatus, loadSender } from './quota';

export const getChatQuota: Handler<'getChatQuota'> = async (
  { ownerId },
  { store, clock, accountId },
) => {
  await requireFullAccess(store, accountId, ownerId);
  const now = clock.now();
  return { quota: await loadQuotaStatus(store, await loadSender(store, ownerId, now), now) };
};
