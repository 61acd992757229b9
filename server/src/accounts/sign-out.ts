import type { Handler } from '../api/handler';
import { sessionsTable } from './tables';

export const signOut: Handler<'signOut'> = (_input, { store, accountId, sessionId }) =>
  store.transaction([], async (transaction) => {
    await transaction.remove(sessionsTable, { id: sessionId });
    await transaction.notify([accountId], { topic: 'account' });
    return {};
  });
