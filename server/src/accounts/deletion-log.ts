import type { ServerContext } from '../context';
import { getPersonLockKey } from '../records/people';
import { peopleTable } from '../records/tables';
import { deletePerson } from './delete-person';
import { computeKeyedHash } from './keyed-hash';
import { deletedAccountsTable } from './tables';

// A deleted account leaves nothing on any device, so only the log can outlive a restored backup.

const LOGGED_HASH = /"deletedIdHash":\s*"([\w-]+)"/;

/** Call it after the deletion of an account or a managed profile has committed. */
export function logDeletion({ log, tokenSecret }: ServerContext, personId: string): void {
  log.info({ deletedIdHash: computeKeyedHash(tokenSecret, personId) }, 'Person deleted');
}

/** Deletes again each stored person whose deletion is in `logLines`. Resolves to their count. */
export async function replayDeletions(
  { store, tables, tokenSecret }: Pick<ServerContext, 'store' | 'tables' | 'tokenSecret'>,
  logLines: AsyncIterable<string>,
): Promise<number> {
  const loggedHashes = new Set<string | undefined>();
  for await (const line of logLines) loggedHashes.add(LOGGED_HASH.exec(line)?.[1]);

  let deletedCount = 0;
  for (const { id } of await store.find(peopleTable, {})) {
    const accountIdHash = computeKeyedHash(tokenSecret, id);
    if (!loggedHashes.has(accountIdHash)) continue;
    await store.transaction([getPersonLockKey(id)], async (transaction) => {
      await deletePerson(transaction, tables, id);
      await transaction.put(deletedAccountsTable, [{ accountIdHash }]);
    });
    deletedCount += 1;
  }
  return deletedCount;
}
