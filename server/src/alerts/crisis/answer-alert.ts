import { notifyWithGuardians } from '../../access/guardians';
import type { Handler } from '../../api/handler';
import { getPersonLockKey } from '../../records/people';
import { queueForRecipient } from '../inbox/queue-message';
import { alertsTable, deliveriesTable } from '../tables';
import { requireReceivedAlert } from './received-alerts';

export const answerAlert: Handler<'answerAlert'> = async (
  { id, response },
  { store, clock, accountId },
) => {
  const { ownerId } = (await requireReceivedAlert(store, accountId, id)).alert;
  await store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    const { alert, link } = await requireReceivedAlert(transaction, accountId, id);
    if (alert.resolvedAt !== null) return;

    // After "Alert again" the sender sees only the newest, so the answer goes to every open alert.
    const openAlerts = await transaction.find(alertsTable, { ownerId, resolvedAt: null });
    const deliveries = await transaction.find(deliveriesTable, {
      linkId: link.id,
      alertId: { in: openAlerts.map((open) => open.id) },
    });
    const now = clock.now();
    const changed = deliveries
      .filter((delivery) => delivery.response !== response)
      .map((delivery) => ({
        ...delivery,
        seenAt: delivery.seenAt ?? now,
        response,
        respondedAt: now,
      }));
    if (changed.length === 0) return;

    await transaction.put(deliveriesTable, changed);
    await queueForRecipient(transaction, link, {
      kind: 'alertAnswer',
      path: '/crisis',
      createdAt: now,
    });
    await notifyWithGuardians(transaction, [ownerId, accountId]);
  });
  return {};
};
