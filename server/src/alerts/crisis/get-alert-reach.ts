import { findActiveLinks } from '../../access/active-links';
import { requireFullAccess } from '../../access/resolve-access';
import type { Handler } from '../../api/handler';
import { findReachProblem } from './reach';

export const getAlertReach: Handler<'getAlertReach'> = async ({ ownerId }, context) => {
  await requireFullAccess(context.store, context.accountId, ownerId);
  const links = await findActiveLinks(context.store, { caregiverId: ownerId }, 'crisisAlerts');
  return { problem: links.length > 0 ? await findReachProblem(context, ownerId) : null };
};
