import { ApiError } from '@steady/domain/api/errors';
import type { Handler } from '../api/handler';
import { claimLinkSeats } from '../plans/link-seats';
import { grantLinkAccess } from './link-changes';
import { changeLink } from './require-link';

export const acceptLink: Handler<'acceptLink'> = async ({ linkId, permissions }, context) => {
  await changeLink(context, linkId, 'recipient', async (locked) => {
    const { transaction, link } = locked;
    if (link.status === 'revoked') throw new ApiError('notFound', 'linkId names a revoked link');
    if (link.status === 'active') throw new ApiError('alreadyLinked');
    await claimLinkSeats(transaction, link, context.clock.now());
    await grantLinkAccess(locked, permissions);
  });
  return {};
};
