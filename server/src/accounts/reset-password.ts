import { ApiError } from '@steady/domain/api/errors';
import type { Handler } from '../api/handler';
import { enqueueJob } from '../jobs/define-job';
import { getPersonLockKey } from '../records/people';
import { redeemEmailCode } from './email-codes';
import { CODES_PER_EMAIL, PUBLIC_CALLS_PER_ADDRESS } from './limits';
import { hashNewPassword } from './passwords';
import { consumeAttempt } from './rate-limit';
import { endOtherSessions, replacePassword } from './replace-password';
import { sendEmailCode } from './send-email-code';
import { startSession } from './sessions';
import { accountsTable } from './tables';

/** An unknown address takes the same steps with this id, so timing does not reveal it either. */
const UNKNOWN_ACCOUNT_ID = 'unknown';

export const requestPasswordReset: Handler<'requestPasswordReset'> = async ({ email }, context) => {
  await consumeAttempt(context, PUBLIC_CALLS_PER_ADDRESS, context.clientAddress);
  await consumeAttempt(context, CODES_PER_EMAIL, email);
  await context.store.transaction([], async (transaction) => {
    const [account] = await transaction.find(accountsTable, { email });
    const accountId = account?.id ?? UNKNOWN_ACCOUNT_ID;
    await enqueueJob(transaction, sendEmailCode, { accountId, purpose: 'resetPassword' });
  });
  return {};
};

export const resetPassword: Handler<'resetPassword'> = async (
  { email, code, password, deviceName },
  context,
) => {
  await consumeAttempt(context, PUBLIC_CALLS_PER_ADDRESS, context.clientAddress);
  // First, so that a refused password does not consume the code.
  const passwordHash = await hashNewPassword(password, email);
  const [account] = await context.store.find(accountsTable, { email });
  await redeemEmailCode(
    context,
    { personId: account?.id ?? UNKNOWN_ACCOUNT_ID, purpose: 'resetPassword' },
    code,
  );
  if (!account) throw new ApiError('wrongEmailCode');

  return context.store.transaction([getPersonLockKey(account.id)], async (transaction) => {
    // The account may have changed or been deleted while this request waited for the lock.
    const [current] = await transaction.find(accountsTable, { id: account.id });
    if (!current) throw new ApiError('wrongEmailCode');
    await transaction.update(accountsTable, { id: account.id }, { isEmailVerified: true });
    await replacePassword(transaction, current, passwordHash, context.clock.now());
    await endOtherSessions(transaction, account.id, []);
    return startSession(transaction, account, deviceName, context);
  });
};
