import { DAY_MS } from '@steady/domain/time/clock';
import { notifyWithGuardians } from '../access/guardians';
import type { Job } from '../jobs/define-job';
import type { Filter, Transaction } from '../store/store';
import { invitesTable, type InviteRow } from './tables';

/** For this long, an old code is answered with `inviteExpired` rather than `inviteInvalid`. */
const EXPIRED_INVITE_RETENTION_MS = 30 * DAY_MS;

export function buildValidInviteFilter(recipientId: string, now: number): Filter<InviteRow> {
  return { recipientId, isUsed: false, expiresAt: { gt: now } };
}

/** The caller holds the recipient's lock. */
export async function expireInvites(
  transaction: Transaction,
  recipientId: string,
  now: number,
): Promise<void> {
  const filter = buildValidInviteFilter(recipientId, now);
  await transaction.update(invitesTable, filter, { expiresAt: now });
  await notifyWithGuardians(transaction, [recipientId]);
}

export const purgeInvites: Job = {
  name: 'purge_invites',
  intervalMinutes: 30,
  run: (_payload, { store, clock }) =>
    store.remove(invitesTable, { expiresAt: { lt: clock.now() - EXPIRED_INVITE_RETENTION_MS } }),
};
