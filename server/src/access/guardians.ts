import type { Queries, Transaction } from '../store/store';
import { careLinksTable } from './care-links-table';

export async function listManagedIds(queries: Queries, guardianId: string): Promise<string[]> {
  const links = await queries.find(careLinksTable, {
    caregiverId: guardianId,
    status: 'active',
    isGuardian: true,
  });
  return links.map(({ recipientId }) => recipientId);
}

/** Sends the `account` signal to each of `personIds` and to their guardians. */
export async function notifyWithGuardians(
  transaction: Transaction,
  personIds: string[],
): Promise<void> {
  const links = await transaction.find(careLinksTable, {
    recipientId: { in: personIds },
    status: 'active',
    isGuardian: true,
  });
  const accountIds = new Set([...personIds, ...links.map(({ caregiverId }) => caregiverId)]);
  await transaction.notify([...accountIds], { topic: 'account' });
}
