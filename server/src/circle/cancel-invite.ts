import { requireFullAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { getPersonLockKey } from '../records/people';
import { expireInvites } from './invites';

export const cancelInvite: Handler<'cancelInvite'> = ({ ownerId }, { store, clock, accountId }) =>
  store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    await requireFullAccess(transaction, accountId, ownerId);
    await expireInvites(transaction, ownerId, clock.now());
    return {};
  });
