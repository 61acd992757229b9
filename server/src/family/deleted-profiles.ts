import { computeKeyedHash } from '../accounts/keyed-hash';
import { deletedAccountsTable } from '../accounts/tables';
import type { Queries } from '../store/store';

// A tombstone distinguishes a deleted profile from one that a restored backup does not contain.

export function recordProfileDeletion(
  queries: Queries,
  tokenSecret: string,
  profileId: string,
): Promise<void> {
  const accountIdHash = computeKeyedHash(tokenSecret, profileId);
  return queries.put(deletedAccountsTable, [{ accountIdHash }]);
}

export async function isDeletedProfile(
  queries: Queries,
  tokenSecret: string,
  profileId: string,
): Promise<boolean> {
  const accountIdHash = computeKeyedHash(tokenSecret, profileId);
  return (await queries.find(deletedAccountsTable, { accountIdHash })).length > 0;
}
