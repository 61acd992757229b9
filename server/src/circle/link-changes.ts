import type { Permission } from '@steady/domain/access/permissions';
import {
  addPermissions,
  expandPermissions,
  removePermissions,
} from '@steady/domain/circle/permission-sets';
import { careLinksTable, type CareLinkRow } from '../access/care-links-table';
import { nicknamesTable } from '../access/circle-names';
import { notifyWithGuardians } from '../access/guardians';
import { linkViewsTable } from '../access/link-views';
import { releaseLinkSeats } from '../plans/link-seats';
import type { Transaction } from '../store/store';
import { permissionGrantsTable } from './tables';

/** A link that was read under its locks. */
export interface LockedLink {
  transaction: Transaction;
  link: CareLinkRow;
  /** The `updatedAt` of this change. It is later than the link's, whatever the clock says. */
  updatedAt: number;
}

/** Refreshes both sides' screens. It sends no notification. */
export async function saveLink(transaction: Transaction, link: CareLinkRow): Promise<void> {
  await transaction.put(careLinksTable, [link]);
  await notifyWithGuardians(transaction, [link.recipientId, link.caregiverId]);
}

function updateLink(
  { transaction, link, updatedAt }: LockedLink,
  status: CareLinkRow['status'],
  permissions: Permission[],
): Promise<void> {
  const locationGrantedAt = permissions.includes('location')
    ? (link.locationGrantedAt ?? updatedAt)
    : null;
  return saveLink(transaction, { ...link, status, permissions, locationGrantedAt, updatedAt });
}

/** Adds `permissions` and makes the link active. */
export async function grantLinkAccess(
  locked: LockedLink,
  permissions: Permission[],
): Promise<void> {
  const { transaction, link, updatedAt: grantedAt } = locked;
  const { recipientId, caregiverId } = link;
  await transaction.put(
    permissionGrantsTable,
    expandPermissions(permissions).map((permission) => ({
      recipientId,
      caregiverId,
      permission,
      grantedAt,
    })),
  );
  await updateLink(locked, 'active', addPermissions(link.permissions, permissions));
}

/** A reduction can arrive late or twice, so it keeps whatever was granted after `decidedAt`. */
export async function reduceLinkAccess(
  locked: LockedLink,
  permissions: Permission[],
  decidedAt: number,
): Promise<void> {
  const { transaction, link } = locked;
  const laterGrants = await transaction.find(permissionGrantsTable, {
    recipientId: link.recipientId,
    caregiverId: link.caregiverId,
    grantedAt: { gt: decidedAt },
  });
  const removed = expandPermissions(link.permissions)
    .filter((permission) => permissions.includes(permission))
    .filter((permission) => !laterGrants.some((grant) => grant.permission === permission));
  if (removed.length === 0) return;
  await updateLink(locked, link.status, removePermissions(link.permissions, removed));
}

/** Revocation is final: linking again creates a link with a new id. */
export async function endLink(locked: LockedLink): Promise<void> {
  const { transaction, link } = locked;
  if (link.status === 'revoked') return;
  const parties = { recipientId: link.recipientId, caregiverId: link.caregiverId };
  await updateLink(locked, 'revoked', []);
  await transaction.remove(permissionGrantsTable, parties);
  await transaction.remove(linkViewsTable, parties);
  await transaction.remove(nicknamesTable, parties);
  await releaseLinkSeats(transaction, parties);
}
