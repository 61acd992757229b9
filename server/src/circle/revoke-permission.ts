import type { Handler } from '../api/handler';
import { reduceLinkAccess } from './link-changes';
import { changeLink } from './require-link';

export const revokePermission: Handler<'revokePermission'> = async (
  { linkId, permission, decidedAt },
  context,
) => {
  await changeLink(context, linkId, 'recipient', (locked) =>
    reduceLinkAccess(locked, [permission], decidedAt),
  );
  return {};
};
