import type { WriteOutcome } from '@steady/domain/api/conditional-write';
import { ApiError } from '@steady/domain/api/errors';
import type { Handler } from '../api/handler';
import { grantLinkAccess } from './link-changes';
import { changeLink } from './require-link';

export const grantPermissions: Handler<'grantPermissions'> = async (
  { linkId, permissions, ifUnmodifiedSince = Infinity },
  context,
) => {
  const outcome: WriteOutcome = {};
  await changeLink(context, linkId, 'recipient', async (locked) => {
    const { status, updatedAt } = locked.link;
    if (status !== 'active') throw new ApiError('notFound', `linkId names a ${status} link`);
    if (updatedAt > ifUnmodifiedSince) outcome.modifiedAt = updatedAt;
    else await grantLinkAccess(locked, permissions);
  });
  return outcome;
};
