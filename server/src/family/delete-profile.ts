import { careLinksTable } from '../access/care-links-table';
import { deletePerson } from '../accounts/delete-person';
import { logDeletion } from '../accounts/deletion-log';
import { requirePassword } from '../accounts/passwords';
import type { Handler } from '../api/handler';
import { SEATS_LOCK_KEY } from '../plans/family-seats';
import { releaseLinkSeats } from '../plans/link-seats';
import { getPersonLockKey } from '../records/people';
import { recordProfileDeletion } from './deleted-profiles';
import { requireGuardian } from './guardian-links';

export const deleteProfile: Handler<'deleteProfile'> = async ({ ownerId, password }, context) => {
  const { store, accountId, tables, tokenSecret } = context;
  await requirePassword(context, password);

  await store.transaction([getPersonLockKey(ownerId), SEATS_LOCK_KEY], async (transaction) => {
    await requireGuardian(transaction, accountId, ownerId);
    const links = await transaction.find(careLinksTable, { recipientId: ownerId });
    await deletePerson(transaction, tables, ownerId);
    for (const link of links) await releaseLinkSeats(transaction, link);
    await recordProfileDeletion(transaction, tokenSecret, ownerId);
  });
  logDeletion(context, ownerId);
  return {};
};
