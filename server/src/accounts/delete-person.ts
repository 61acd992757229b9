import { careLinksTable } from '../access/care-links-table';
import type { AnyTable, Transaction } from '../store/store';

/** Removes every row that names the person, and signals everyone linked. Hold the person's lock. */
export async function deletePerson(
  transaction: Transaction,
  tables: readonly AnyTable[],
  personId: string,
): Promise<void> {
  const links = [
    ...(await transaction.find(careLinksTable, { recipientId: personId })),
    ...(await transaction.find(careLinksTable, { caregiverId: personId })),
  ];
  for (const table of tables) {
    for (const column of table.personColumns) {
      await transaction.remove<Record<string, unknown>>(table, { [column]: personId });
    }
  }
  const linkedIds = links.flatMap(({ caregiverId, recipientId }) => [caregiverId, recipientId]);
  await transaction.notify([...new Set([personId, ...linkedIds])], { topic: 'account' });
}
