import { requirePassword } from '../accounts/passwords';
import type { Handler } from '../api/handler';
import { saveLink } from '../circle/link-changes';
import { changeProfileLink, requireProfileCapacity } from './guardian-links';

export const addGuardian: Handler<'addGuardian'> = async ({ linkId, password }, context) => {
  await requirePassword(context, password);
  await changeProfileLink(context, linkId, async ({ transaction, link, updatedAt }) => {
    if (link.isGuardian) return;
    await requireProfileCapacity(transaction, link.caregiverId);
    await saveLink(transaction, { ...link, isGuardian: true, updatedAt });
  });
  return {};
};
