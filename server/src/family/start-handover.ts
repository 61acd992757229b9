import { ApiError } from '@steady/domain/api/errors';
import { HANDOVER_LIFETIME_DAYS } from '@steady/domain/api/family';
import { DAY_MS } from '@steady/domain/time/clock';
import { notifyWithGuardians } from '../access/guardians';
import { CODES_PER_EMAIL } from '../accounts/limits';
import { requirePassword } from '../accounts/passwords';
import { consumeAttempt } from '../accounts/rate-limit';
import { accountsTable } from '../accounts/tables';
import type { Handler } from '../api/handler';
import { enqueueJob } from '../jobs/define-job';
import { getPersonLockKey } from '../records/people';
import { requireGuardian } from './guardian-links';
import { findPendingHandover, removeHandover } from './handovers';
import { sendHandoverCode } from './send-handover-code';
import { handoversTable } from './tables';

export const startHandover: Handler<'startHandover'> = async (
  { ownerId, email, password },
  context,
) => {
  const { store, clock, accountId } = context;
  await requireGuardian(store, accountId, ownerId);
  await requirePassword(context, password);
  await consumeAttempt(context, CODES_PER_EMAIL, email);

  await store.transaction([getPersonLockKey(ownerId), `email:${email}`], async (transaction) => {
    await requireGuardian(transaction, accountId, ownerId);
    await removeHandover(transaction, ownerId);
    const now = clock.now();
    const [account] = await transaction.find(accountsTable, { email });
    if (account ?? (await findPendingHandover(transaction, { email }, now))) {
      throw new ApiError('emailTaken');
    }
    const expiresAt = now + HANDOVER_LIFETIME_DAYS * DAY_MS;
    await transaction.put(handoversTable, [{ ownerId, guardianId: accountId, email, expiresAt }]);
    await enqueueJob(transaction, sendHandoverCode, { ownerId });
    await notifyWithGuardians(transaction, [ownerId]);
  });
  return {};
};
