import { randomUUID } from 'node:crypto';
import { ApiError } from '@steady/domain/api/errors';
import { getInviteStatus } from '@steady/domain/circle/invite-code';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { careLinksTable, type CareLinkRow } from '../access/care-links-table';
import { consumeAttempt, refundAttempt } from '../accounts/rate-limit';
import type { Handler, RequestContext } from '../api/handler';
import { getPersonLockKey } from '../records/people';
import type { Queries } from '../store/store';
import { saveLink } from './link-changes';
import { invitesTable, type InviteRow } from './tables';

const GUESS_WINDOW_MS = 15 * MINUTE_MS;
const ACCOUNT_LIMIT = { name: 'inviteGuessByAccount', maxAttempts: 10, windowMs: GUESS_WINDOW_MS };
const ADDRESS_LIMIT = { name: 'inviteGuessByAddress', maxAttempts: 50, windowMs: GUESS_WINDOW_MS };

async function requireValidInvite(queries: Queries, code: string, now: number): Promise<InviteRow> {
  const [invite] = await queries.find(invitesTable, { code });
  const status = invite && getInviteStatus(invite, now);
  if (invite && status === 'valid') return invite;
  throw new ApiError(status === 'expired' ? 'inviteExpired' : 'inviteInvalid');
}

async function redeemInvite(code: string, { store, clock, accountId }: RequestContext) {
  const now = clock.now();
  const { recipientId } = await requireValidInvite(store, code, now);
  if (recipientId === accountId) throw new ApiError('inviteOwn');

  return store.transaction([getPersonLockKey(recipientId)], async (transaction) => {
    // Another request may have used the code while this one waited for the lock.
    await requireValidInvite(transaction, code, clock.now());
    const parties = { recipientId, caregiverId: accountId };
    const [existing] = await transaction.find(careLinksTable, {
      ...parties,
      status: { in: ['pending', 'active'] },
    });
    if (existing) throw new ApiError('alreadyLinked');

    const link: CareLinkRow = {
      ...parties,
      id: randomUUID(),
      status: 'pending',
      permissions: [],
      isGuardian: false,
      locationGrantedAt: null,
      createdAt: now,
      updatedAt: now,
    };
    await transaction.update(invitesTable, { code }, { isUsed: true });
    await saveLink(transaction, link);
    return link.id;
  });
}

export const requestLink: Handler<'requestLink'> = async ({ code }, context) => {
  // Counted before the lookup, so that past the limit a correct guess is refused too.
  await consumeAttempt(context, ACCOUNT_LIMIT, context.accountId);
  await consumeAttempt(context, ADDRESS_LIMIT, context.clientAddress);
  const linkId = await redeemInvite(code, context);
  await refundAttempt(context, ACCOUNT_LIMIT, context.accountId);
  await refundAttempt(context, ADDRESS_LIMIT, context.clientAddress);
  return { linkId };
};
