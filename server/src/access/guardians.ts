import type { Transaction } from '../store/store';
import { careLinksTable } from './care-links-table';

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
