import type { Handler } from '../api/handler';
import { accountsTable, sessionsTable } from './tables';

export const getAccount: Handler<'getAccount'> = async (
  _input,
  { store, accountId, sessionId },
) => {
  const [account] = await store.find(accountsTable, { id: accountId });
  const sessions = await store.find(sessionsTable, { accountId }, { orderBy: 'createdAt' });
  return {
    isEmailVerified: account?.isEmailVerified ?? false,
    sessions: sessions.map(({ id, deviceName, lastSeenAt }) => ({
      id,
      deviceName,
      lastSeenAt,
      isCurrent: id === sessionId,
    })),
  };
};
