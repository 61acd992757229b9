import { ApiError } from '@steady/domain/api/errors';
import type { Handler } from '../api/handler';
import { grantLinkAccess } from './link-changes';
import { changeLink } from './require-link';

export const grantPermissions: Handler<'grantPermissions'> = async (
  { linkId, permissions },
  context,
) => {
  await changeLink(context, linkId, 'recipient', async (locked) => {
    const { status } = locked.link;
    if (status !== 'active') throw new ApiError('notFound', `linkId names a ${status} link`);
    await grantLinkAccess(locked, permissions);
  });
  return {};
};
