import { requirePassword } from '../accounts/passwords';
import type { Handler } from '../api/handler';
import { changeProfileLink, endGuardianLink } from './guardian-links';

export const removeGuardian: Handler<'removeGuardian'> = async ({ linkId, password }, context) => {
  await requirePassword(context, password);
  await changeProfileLink(context, linkId, endGuardianLink);
  return {};
};
