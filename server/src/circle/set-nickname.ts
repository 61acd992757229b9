import { ApiError } from '@steady/domain/api/errors';
import { findActiveLinks } from '../access/active-links';
import { nicknamesTable } from '../access/circle-names';
import type { Handler } from '../api/handler';
import { getPersonLockKey } from '../records/people';

export const setNickname: Handler<'setNickname'> = ({ ownerId, nickname }, { store, accountId }) =>
  store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    const parties = { caregiverId: accountId, recipientId: ownerId };
    const [link] = await findActiveLinks(transaction, parties);
    if (!link) throw new ApiError('forbidden', 'This account has no active link to ownerId');

    if (nickname === '') await transaction.remove(nicknamesTable, parties);
    else await transaction.put(nicknamesTable, [{ ...parties, nickname }]);
    await transaction.notify([accountId], { topic: 'account' });
    return {};
  });
