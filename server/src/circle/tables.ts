import type { Permission } from '@steady/domain/access/permissions';
import type { Invite } from '@steady/domain/circle/invite-code';
import type { Table } from '../store/store';

export interface InviteRow extends Invite {
  code: string;
  recipientId: string;
}

export const invitesTable: Table<InviteRow> = {
  name: 'invite_codes',
  primaryKey: ['code'],
  personColumns: ['recipientId'],
};

/** When a permission was last granted. It orders late revocations, and gives no access itself. */
interface PermissionGrantRow {
  recipientId: string;
  caregiverId: string;
  permission: Permission;
  grantedAt: number;
}

export const permissionGrantsTable: Table<PermissionGrantRow> = {
  name: 'permission_grants',
  primaryKey: ['recipientId', 'caregiverId', 'permission'],
  personColumns: ['recipientId', 'caregiverId'],
};
