import { ApiError, getErrorCode } from '@steady/domain/api/errors';
import { MAX_PROFILES_PER_GUARDIAN } from '@steady/domain/api/family';
import { careLinksTable, type CareLinkRow } from '../access/care-links-table';
import { GUARDIAN_LINK, listManagedProfileIds } from '../access/managed-profiles';
import { messagesTable } from '../alerts/tables';
import type { RequestContext } from '../api/handler';
import { endLink, type LockedLink } from '../circle/link-changes';
import { requireLink } from '../circle/require-link';
import { SEATS_LOCK_KEY } from '../plans/family-seats';
import { getPersonLockKey } from '../records/people';
import type { Queries } from '../store/store';
import { handoversTable } from './tables';

export function findGuardianLinks(queries: Queries, profileId: string): Promise<CareLinkRow[]> {
  return queries.find(careLinksTable, { ...GUARDIAN_LINK, recipientId: profileId });
}

/** Unlike `requireFullAccess`, it refuses the owner: an account never has a guardian. */
export async function requireGuardian(
  queries: Queries,
  accountId: string,
  profileId: string,
): Promise<void> {
  if (!(await listManagedProfileIds(queries, accountId)).includes(profileId)) {
    throw new ApiError('forbidden', 'This account is not a guardian of the profile');
  }
}

/** The caller holds the lock of `accountId`. */
export async function requireProfileCapacity(queries: Queries, accountId: string): Promise<void> {
  if ((await listManagedProfileIds(queries, accountId)).length >= MAX_PROFILES_PER_GUARDIAN) {
    throw new ApiError('tooManyProfiles', `The limit is ${MAX_PROFILES_PER_GUARDIAN} profiles`);
  }
}

/** Runs `change` on a link of a profile that the account manages, under both parties' locks. */
export async function changeProfileLink(
  { store, clock, accountId }: RequestContext,
  linkId: string,
  change: (locked: LockedLink) => Promise<void>,
): Promise<void> {
  const { recipientId, caregiverId } = await requireLink(store, accountId, linkId, 'recipient');
  const lockKeys = [getPersonLockKey(recipientId), getPersonLockKey(caregiverId), SEATS_LOCK_KEY];
  await store.transaction(lockKeys, async (transaction) => {
    await requireGuardian(transaction, accountId, recipientId);
    const link = await requireLink(transaction, accountId, linkId, 'recipient');
    if (link.status !== 'active') {
      throw new ApiError('notFound', `linkId names a ${link.status} link`);
    }
    await change({ transaction, link, updatedAt: Math.max(clock.now(), link.updatedAt + 1) });
  });
}

/** Throws `lastGuardian` rather than leave the profile with none. */
export async function endGuardianLink(locked: LockedLink): Promise<void> {
  const { transaction, link } = locked;
  const { recipientId: ownerId, caregiverId: guardianId } = link;
  if (!link.isGuardian) throw new ApiError('notFound', 'linkId names no guardian link');
  if ((await findGuardianLinks(transaction, ownerId)).length === 1) {
    throw new ApiError('lastGuardian');
  }
  await endLink(locked);
  await transaction.remove(handoversTable, { ownerId, guardianId });
  await transaction.remove(messagesTable, { ownerId, receiverId: guardianId });
}

/** Ends a guardian's link that a restored backup reinstated. Resolves to whether it could. */
export async function reapplyGuardianRemoval(
  context: RequestContext,
  linkId: string,
): Promise<boolean> {
  try {
    await changeProfileLink(context, linkId, endGuardianLink);
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'lastGuardian') throw error;
    return false;
  }
}
