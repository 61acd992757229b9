import { ApiError } from '@steady/domain/api/errors';
import { redeemEmailCode } from '../accounts/email-codes';
import { PUBLIC_CALLS_PER_ADDRESS } from '../accounts/limits';
import { hashNewPassword } from '../accounts/passwords';
import { consumeAttempt } from '../accounts/rate-limit';
import { startSession } from '../accounts/sessions';
import { accountsTable } from '../accounts/tables';
import { messagesTable } from '../alerts/tables';
import type { Handler } from '../api/handler';
import { expireInvites } from '../circle/invites';
import { saveLink } from '../circle/link-changes';
import { getPersonLockKey } from '../records/people';
import type { Transaction } from '../store/store';
import { findGuardianLinks } from './guardian-links';
import {
  findPendingHandover,
  HANDOVER_CODE_PURPOSE,
  removeHandover,
  UNKNOWN_PROFILE_ID,
} from './handovers';

/** Each guardian stays linked, as a caregiver with no permission until the owner grants one. */
async function demoteGuardians(transaction: Transaction, ownerId: string, now: number) {
  for (const link of await findGuardianLinks(transaction, ownerId)) {
    await saveLink(transaction, {
      ...link,
      isGuardian: false,
      permissions: [],
      locationGrantedAt: null,
      updatedAt: Math.max(now, link.updatedAt + 1),
    });
    await transaction.remove(messagesTable, { ownerId, receiverId: link.caregiverId });
  }
}

/** The account takes the profile's id, so no record, image or link has to move. */
export const acceptHandover: Handler<'acceptHandover'> = async (
  { email, code, password, deviceName },
  context,
) => {
  const { store, clock } = context;
  await consumeAttempt(context, PUBLIC_CALLS_PER_ADDRESS, context.clientAddress);
  // First, so that a refused password does not consume the code.
  const passwordHash = await hashNewPassword(password, email);
  const handover = await findPendingHandover(store, { email }, clock.now());
  const ownerId = handover?.ownerId ?? UNKNOWN_PROFILE_ID;
  await redeemEmailCode(context, { personId: ownerId, purpose: HANDOVER_CODE_PURPOSE }, code);

  return store.transaction([getPersonLockKey(ownerId), `email:${email}`], async (transaction) => {
    const now = clock.now();
    // A guardian may have cancelled it while this request waited for the lock.
    if (!(await findPendingHandover(transaction, { ownerId, email }, now))) {
      throw new ApiError('wrongEmailCode');
    }
    const [existing] = await transaction.find(accountsTable, { email });
    if (existing) throw new ApiError('emailTaken');

    const account = {
      id: ownerId,
      email,
      isEmailVerified: true,
      passwordHash,
      passwordSetAt: now,
      createdAt: now,
    };
    await transaction.put(accountsTable, [account]);
    await removeHandover(transaction, ownerId);
    await expireInvites(transaction, ownerId, now);
    await demoteGuardians(transaction, ownerId, now);
    return startSession(transaction, account, deviceName, context);
  });
};
