import { randomUUID } from 'node:crypto';
import type { Handler } from '../../api/handler';
import { getPersonLockKey } from '../../records/people';
import { pushTokensTable } from '../tables';

export const setPushToken: Handler<'setPushToken'> = ({ token }, { store, accountId, sessionId }) =>
  store.transaction(
    [getPersonLockKey(accountId), `push-token:${token ?? sessionId}`],
    async (transaction) => {
      const [current] = await transaction.find(pushTokensTable, { sessionId });
      if (token === (current?.token ?? null)) return {};

      await transaction.remove(pushTokensTable, { sessionId });
      if (token) {
        // A device receives for one account: the last to sign in on it.
        await transaction.remove(pushTokensTable, { token });
        await transaction.put(pushTokensTable, [{ id: randomUUID(), accountId, sessionId, token }]);
      }
      await transaction.notify([accountId], { topic: 'account' });
      return {};
    },
  );
