import type { Handler } from '../api/handler';
import { enqueueJob } from '../jobs/define-job';
import { redeemEmailCode } from './email-codes';
import { CODES_PER_EMAIL } from './limits';
import { consumeAttempt } from './rate-limit';
import { sendEmailCode } from './send-email-code';
import { accountsTable } from './tables';

export const requestEmailVerification: Handler<'requestEmailVerification'> = async (
  _input,
  context,
) => {
  const { store, accountId } = context;
  await consumeAttempt(context, CODES_PER_EMAIL, accountId);
  await store.transaction([], (transaction) =>
    enqueueJob(transaction, sendEmailCode, { accountId, purpose: 'verifyEmail' }),
  );
  return {};
};

export const verifyEmail: Handler<'verifyEmail'> = async ({ code }, context) => {
  const { store, accountId } = context;
  await redeemEmailCode(context, { personId: accountId, purpose: 'verifyEmail' }, code);
  await store.transaction([], async (transaction) => {
    await transaction.update(accountsTable, { id: accountId }, { isEmailVerified: true });
    await transaction.notify([accountId], { topic: 'account' });
  });
  return {};
};
