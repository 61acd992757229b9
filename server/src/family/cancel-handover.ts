import { notifyWithGuardians } from '../access/guardians';
import type { Handler } from '../api/handler';
import { getPersonLockKey } from '../records/people';
import { requireGuardian } from './guardian-links';
import { removeHandover } from './handovers';

export const cancelHandover: Handler<'cancelHandover'> = ({ ownerId }, { store, accountId }) =>
  store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    await requireGuardian(transaction, accountId, ownerId);
    await removeHandover(transaction, ownerId);
    await notifyWithGuardians(transaction, [ownerId]);
    return {};
  });
