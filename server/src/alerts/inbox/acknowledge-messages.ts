import type { Handler } from '../../api/handler';
import { messagesTable } from '../tables';

export const acknowledgeMessages: Handler<'acknowledgeMessages'> = async (
  { ids },
  { store, clock, accountId },
) => {
  await store.update(
    messagesTable,
    { id: { in: ids }, receiverId: accountId },
    { acknowledgedAt: clock.now() },
  );
  return {};
};
