import { ApiError } from '@steady/domain/api/errors';
import { careLinksTable, type CareLinkRow } from '../access/care-links-table';
import { requireFullAccess } from '../access/resolve-access';
import type { RequestContext } from '../api/handler';
import { SEATS_LOCK_KEY } from '../plans/family-seats';
import { getPersonLockKey } from '../records/people';
import type { Queries } from '../store/store';
import type { LockedLink } from './link-changes';

/** Who may act on a link. A guardian counts as the recipient. */
type AllowedSide = 'recipient' | 'either';

export async function requireLink(
  queries: Queries,
  accountId: string,
  linkId: string,
  allowedSide: AllowedSide,
): Promise<CareLinkRow> {
  const [link] = await queries.find(careLinksTable, { id: linkId });
  if (!link) throw new ApiError('notFound', 'No link has this linkId');
  const isAllowedCaregiver = allowedSide === 'either' && link.caregiverId === accountId;
  if (!isAllowedCaregiver) await requireFullAccess(queries, accountId, link.recipientId);
  return link;
}

/** Runs `change` in a transaction that holds the recipient's lock and the seats lock. */
export async function changeLink(
  { store, clock, accountId }: RequestContext,
  linkId: string,
  allowedSide: AllowedSide,
  change: (locked: LockedLink) => Promise<void>,
): Promise<void> {
  const { recipientId } = await requireLink(store, accountId, linkId, allowedSide);
  await store.transaction([getPersonLockKey(recipientId), SEATS_LOCK_KEY], async (transaction) => {
    const link = await requireLink(transaction, accountId, linkId, allowedSide);
    // Ending one here could leave a managed profile with no guardian.
    if (link.isGuardian) throw new ApiError('forbidden', 'linkId names a guardian link');
    await change({ transaction, link, updatedAt: Math.max(clock.now(), link.updatedAt + 1) });
  });
}
