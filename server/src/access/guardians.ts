import type { Transaction } from '../store/store';
import { findActiveLinks } from './active-links';

/** Sends the `account` signal to each of `personIds` and to their guardians. */
export async function notifyWithGuardians(
  transaction: Transaction,
  personIds: string[],
): Promise<void> {
  const links = await findActiveLinks(transaction, {
    recipientId: { in: personIds },
    isGuardian: true,
  });
  const accountIds = new Set([...personIds, ...links.map(({ caregiverId }) => caregiverId)]);
  await transaction.notify([...accountIds], { topic: 'account' });
}
