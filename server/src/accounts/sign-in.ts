import { ApiError } from '@steady/domain/api/errors';
import type { Handler } from '../api/handler';
import { getPersonLockKey } from '../records/people';
import { PUBLIC_CALLS_PER_ADDRESS, SIGN_INS_PER_CLIENT, SIGN_INS_PER_EMAIL } from './limits';
import { isPasswordCorrect } from './passwords';
import { consumeAttempt } from './rate-limit';
import { endOtherSessions } from './replace-password';
import { startSession } from './sessions';
import { accountsTable, sessionsTable } from './tables';

/** One more sign-in ends the session that has been idle for longest. */
export const MAX_SESSIONS_PER_ACCOUNT = 100;

export const signIn: Handler<'signIn'> = async ({ email, password, deviceName }, context) => {
  const { store, clientAddress } = context;
  await consumeAttempt(context, PUBLIC_CALLS_PER_ADDRESS, clientAddress);
  await consumeAttempt(context, SIGN_INS_PER_CLIENT, `${email} ${clientAddress}`);
  await consumeAttempt(context, SIGN_INS_PER_EMAIL, email);

  const [account] = await store.find(accountsTable, { email });
  const isCorrect = await isPasswordCorrect(account?.passwordHash, password);
  if (!account || !isCorrect) throw new ApiError('wrongCredentials');

  return store.transaction([getPersonLockKey(account.id)], async (transaction) => {
    // A reset or a deletion may have committed while the password was being verified.
    const [unchanged] = await transaction.find(accountsTable, {
      id: account.id,
      passwordHash: account.passwordHash,
    });
    if (!unchanged) throw new ApiError('wrongCredentials');
    const keptSessions = await transaction.find(
      sessionsTable,
      { accountId: account.id },
      { orderBy: 'lastSeenAt', order: 'desc', limit: MAX_SESSIONS_PER_ACCOUNT - 1 },
    );
    await endOtherSessions(
      transaction,
      account.id,
      keptSessions.map(({ id }) => id),
    );
    // The account's other devices list the new session and add it to their receipts.
    await transaction.notify([account.id], { topic: 'account' });
    return startSession(transaction, account, deviceName, context);
  });
};
