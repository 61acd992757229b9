import type { Handler } from '../api/handler';
import { sessionsTable } from './tables';

export const endSession: Handler<'endSession'> = ({ sessionId }, { store, accountId }) =>
  store.transaction([], async (transaction) => {
    await transaction.remove(sessionsTable, { id: sessionId, accountId });
    await transaction.notify([accountId], { topic: 'account' });
    return {};
  });

export const signOut: Handler<'signOut'> = (_input, context) =>
  endSession({ sessionId: context.sessionId }, context);
