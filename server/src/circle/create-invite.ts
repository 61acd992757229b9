import { randomInt } from 'node:crypto';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
} from '@steady/domain/circle/invite-code';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { requireFullAccess } from '../access/resolve-access';
import { consumeAttempt } from '../accounts/rate-limit';
import type { Handler, RequestContext } from '../api/handler';
import { getPersonLockKey } from '../records/people';
import { expireInvites } from './invites';
import { invitesTable } from './tables';

const CREATE_LIMIT = { name: 'createInvite', maxAttempts: 60, windowMs: 15 * MINUTE_MS };

function generateCode(): string {
  const pickCharacter = () => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/** Null if `code` already exists. */
function insertInvite({ store, clock, accountId }: RequestContext, ownerId: string, code: string) {
  return store.transaction([getPersonLockKey(ownerId), `invite:${code}`], async (transaction) => {
    await requireFullAccess(transaction, accountId, ownerId);
    const [existing] = await transaction.find(invitesTable, { code });
    if (existing) return null;

    const now = clock.now();
    const invite = { code, expiresAt: now + INVITE_LIFETIME_MS };
    await expireInvites(transaction, ownerId, now);
    await transaction.put(invitesTable, [{ ...invite, recipientId: ownerId, isUsed: false }]);
    return invite;
  });
}

export const createInvite: Handler<'createInvite'> = async ({ ownerId }, context) => {
  await consumeAttempt(context, CREATE_LIMIT, context.accountId);
  for (;;) {
    const invite = await insertInvite(context, ownerId, generateCode());
    if (invite) return invite;
  }
};
