import { notifyWithGuardians } from '../../access/guardians';
import type { Handler } from '../../api/handler';
import { getPersonLockKey } from '../../records/people';
import { queueForRecipient } from '../inbox/queue-message';
import { deliveriesTable } from '../tables';
import { requireReceivedAlert } from './received-alerts';

export const answerAlert: Handler<'answerAlert'> = async (
  { id, response },
  { store, clock, accountId },
) => {
  const { ownerId } = (await requireReceivedAlert(store, accountId, id)).alert;
  await store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    const { alert, delivery, link } = await requireReceivedAlert(transaction, accountId, id);
    if (delivery.response === response || alert.resolvedAt !== null) return;

    const now = clock.now();
    await transaction.put(deliveriesTable, [
      { ...delivery, seenAt: delivery.seenAt ?? now, response, respondedAt: now },
    ]);
    await queueForRecipient(transaction, link, {
      kind: 'alertAnswer',
      path: '/crisis',
      createdAt: now,
    });
    await notifyWithGuardians(transaction, [ownerId, accountId]);
  });
  return {};
};
