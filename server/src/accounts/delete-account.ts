import { ApiError } from '@steady/domain/api/errors';
import { careLinksTable } from '../access/care-links-table';
import { GUARDIAN_LINK, listManagedProfileIds } from '../access/managed-profiles';
import type { Handler } from '../api/handler';
import { getPersonLockKey } from '../records/people';
import { deletePerson } from './delete-person';
import { logDeletion } from './deletion-log';
import { computeKeyedHash } from './keyed-hash';
import { requirePassword } from './passwords';
import { deletedAccountsTable } from './tables';

export const deleteAccount: Handler<'deleteAccount'> = async ({ password }, context) => {
  const { store, accountId, tables, tokenSecret } = context;
  await requirePassword(context, password);
  // The profiles' locks keep two guardians from each leaving the other as the last one.
  const lockKeys = [accountId, ...(await listManagedProfileIds(store, accountId))].map(
    getPersonLockKey,
  );

  await store.transaction(lockKeys, async (transaction) => {
    for (const recipientId of await listManagedProfileIds(transaction, accountId)) {
      const guardians = await transaction.find(careLinksTable, { ...GUARDIAN_LINK, recipientId });
      if (guardians.length === 1) throw new ApiError('soleGuardian');
    }
    await deletePerson(transaction, tables, accountId);
    await transaction.put(deletedAccountsTable, [
      { accountIdHash: computeKeyedHash(tokenSecret, accountId) },
    ]);
  });
  logDeletion(context, accountId);
  return {};
};
