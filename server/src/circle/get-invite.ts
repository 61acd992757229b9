import { requireFullAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { buildValidInviteFilter } from './invites';
import { invitesTable } from './tables';

export const getInvite: Handler<'getInvite'> = async ({ ownerId }, { store, clock, accountId }) => {
  await requireFullAccess(store, accountId, ownerId);
  const [row] = await store.find(invitesTable, buildValidInviteFilter(ownerId, clock.now()));
  return { invite: row ? { code: row.code, expiresAt: row.expiresAt } : null };
};
