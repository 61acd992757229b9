import type { Handler } from '../api/handler';
import { endLink } from './link-changes';
import { changeLink } from './require-link';

export const revokeLink: Handler<'revokeLink'> = async ({ linkId }, context) => {
  await changeLink(context, linkId, 'either', endLink);
  return {};
};
