import { randomUUID } from 'node:crypto';
import { ApiError } from '@steady/domain/api/errors';
import { GUARDIAN_LINK } from '../access/managed-profiles';
import type { Handler } from '../api/handler';
import { saveLink } from '../circle/link-changes';
import { SEATS_LOCK_KEY } from '../plans/family-seats';
import { claimLinkSeats } from '../plans/link-seats';
import { createPerson, getPersonLockKey, requirePerson } from '../records/people';
import { peopleTable } from '../records/tables';
import { isDeletedProfile } from './deleted-profiles';
import { requireGuardian, requireProfileCapacity } from './guardian-links';

/** Idempotent, because devices queue it offline. The name and picture arrive as records. */
export const createProfile: Handler<'createProfile'> = async ({ ownerId }, context) => {
  const { store, clock, accountId, tokenSecret } = context;
  const lockKeys = [getPersonLockKey(accountId), getPersonLockKey(ownerId), SEATS_LOCK_KEY];

  await store.transaction(lockKeys, async (transaction) => {
    const [existing] = await transaction.find(peopleTable, { id: ownerId });
    if (existing) return requireGuardian(transaction, accountId, ownerId);
    if (await isDeletedProfile(transaction, tokenSecret, ownerId)) {
      throw new ApiError('forbidden', 'ownerId names a deleted person');
    }
    // The account may have been deleted while this request waited for its lock.
    await requirePerson(transaction, accountId);
    await requireProfileCapacity(transaction, accountId);

    const now = clock.now();
    const parties = { recipientId: ownerId, caregiverId: accountId };
    await createPerson(transaction, ownerId, now);
    await claimLinkSeats(transaction, parties, now);
    await saveLink(transaction, {
      ...parties,
      ...GUARDIAN_LINK,
      id: randomUUID(),
      permissions: [],
      locationGrantedAt: null,
      createdAt: now,
      updatedAt: now,
    });
  });
  return {};
};
