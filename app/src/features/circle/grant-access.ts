import type { Permission } from '@steady/domain/access/permissions';
import type { LinkState } from '@steady/domain/api/circle';
import { sendConditionalWrite } from '../../data/api/conditional-write';
import type { Workspace } from '../../data/session/workspace';

/** Sharing more needs a connection. */
export async function grantPermissions(
  { callApi, signals }: Workspace,
  { id: linkId, updatedAt }: LinkState,
  permissions: Permission[],
): Promise<void> {
  await sendConditionalWrite(updatedAt, (ifUnmodifiedSince) =>
    callApi('grantPermissions', { linkId, permissions, ifUnmodifiedSince }),
  );
  signals.emit({ topic: 'account' });
}
