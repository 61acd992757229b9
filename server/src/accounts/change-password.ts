import { ApiError } from '@steady/domain/api/errors';
import type { Handler } from '../api/handler';
import { getPersonLockKey } from '../records/people';
import { hashNewPassword, requirePassword } from './passwords';
import { endOtherSessions, replacePassword } from './replace-password';
import { accountsTable } from './tables';

export const changePassword: Handler<'changePassword'> = async (
  { currentPassword, newPassword },
  context,
) => {
  const { store, clock, accountId, sessionId } = context;
  const { email, passwordHash: verifiedHash } = await requirePassword(context, currentPassword);
  const passwordHash = await hashNewPassword(newPassword, email);

  await store.transaction([getPersonLockKey(accountId)], async (transaction) => {
    // A reset may have committed while `currentPassword` was being verified.
    const [account] = await transaction.find(accountsTable, {
      id: accountId,
      passwordHash: verifiedHash,
    });
    if (!account) throw new ApiError('wrongPassword');
    await replacePassword(transaction, account, passwordHash, clock.now());
    await endOtherSessions(transaction, accountId, [sessionId]);
    await transaction.notify([accountId], { topic: 'account' });
  });
  return {};
};
