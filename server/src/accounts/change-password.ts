import type { Handler } from '../api/handler';
import { getPersonLockKey } from '../records/people';
import { hashNewPassword, requirePassword } from './passwords';
import { accountsTable, sessionsTable } from './tables';

export const changePassword: Handler<'changePassword'> = async (
  { currentPassword, newPassword },
  context,
) => {
  const { store, accountId, sessionId } = context;
  await requirePassword(context, currentPassword);
  const passwordHash = await hashNewPassword(newPassword);

  await store.transaction([getPersonLockKey(accountId)], async (transaction) => {
    await transaction.update(accountsTable, { id: accountId }, { passwordHash });
    const sessions = await transaction.find(sessionsTable, { accountId });
    const otherIds = sessions.map(({ id }) => id).filter((id) => id !== sessionId);
    await transaction.remove(sessionsTable, { id: { in: otherIds } });
    await transaction.notify([accountId], { topic: 'account' });
  });
  return {};
};
