import { CODES_PER_EMAIL, PUBLIC_CALLS_PER_ADDRESS } from '../accounts/limits';
import { consumeAttempt } from '../accounts/rate-limit';
import type { Handler } from '../api/handler';
import { enqueueJob } from '../jobs/define-job';
import { findPendingHandover, UNKNOWN_PROFILE_ID } from './handovers';
import { sendHandoverCode } from './send-handover-code';

export const requestHandoverCode: Handler<'requestHandoverCode'> = async ({ email }, context) => {
  await consumeAttempt(context, PUBLIC_CALLS_PER_ADDRESS, context.clientAddress);
  await consumeAttempt(context, CODES_PER_EMAIL, email);
  await context.store.transaction([], async (transaction) => {
    const handover = await findPendingHandover(transaction, { email }, context.clock.now());
    const ownerId = handover?.ownerId ?? UNKNOWN_PROFILE_ID;
    await enqueueJob(transaction, sendHandoverCode, { ownerId });
  });
  return {};
};
