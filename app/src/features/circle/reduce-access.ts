import type { Permission } from '@steady/domain/access/permissions';
import type { LinkState } from '@steady/domain/api/circle';
import { removePermissions } from '@steady/domain/circle/permission-sets';
import type { Workspace } from '../../data/session/workspace';
import { updateKnownLink } from './sync-links';

// Sharing less never needs a connection. The queue sends these commands before any record.

export async function queuePermissionRevocation(
  workspace: Workspace,
  { id: linkId, updatedAt }: LinkState,
  permission: Permission,
): Promise<void> {
  // Even on a slow clock, it must count as later than every grant that the user has seen.
  const decidedAt = Math.max(workspace.serverClock.now(), updatedAt);
  await workspace.commands.enqueueCommand(
    {
      id: `revokePermission:${linkId}:${permission}`,
      endpoint: 'revokePermission',
      input: { linkId, permission, decidedAt },
    },
    'accessReduction',
  );
  await updateKnownLink(workspace, linkId, ({ permissions }) => ({
    permissions: removePermissions(permissions, [permission]),
  }));
}

export async function queueLinkRevocation(workspace: Workspace, linkId: string): Promise<void> {
  await workspace.commands.enqueueCommand(
    { id: `revokeLink:${linkId}`, endpoint: 'revokeLink', input: { linkId } },
    'accessReduction',
  );
  await updateKnownLink(workspace, linkId, () => ({ status: 'revoked', permissions: [] }));
}
