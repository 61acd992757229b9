import type { Handler } from '../../api/handler';
import { queueForCaregiver } from '../inbox/queue-message';
import { alertsTable } from '../tables';
import { buildAlertMessage } from './alert-messages';
import { changeAlert, findAlertedLinks } from './change-alert';

export const resolveAlert: Handler<'resolveAlert'> = async ({ id, ownerId }, context) => {
  await changeAlert(context, { id, ownerId }, async (transaction, stored) => {
    const now = context.clock.now();
    if (!stored) {
      // A send that is still in flight then finds it resolved, and alerts nobody.
      return transaction.put(alertsTable, [
        { id, ownerId, need: null, pressedAt: now, receivedAt: now, resolvedAt: now },
      ]);
    }
    const open = { ownerId, resolvedAt: null };
    // One that waited offline must not report a resolution after another device has alerted.
    const [newer] = await transaction.find(alertsTable, {
      ...open,
      receivedAt: { gt: stored.receivedAt },
    });
    if (stored.resolvedAt !== null || newer) return;

    await transaction.update(alertsTable, open, { resolvedAt: now });
    for (const link of await findAlertedLinks(transaction, [id])) {
      await queueForCaregiver(transaction, link, {
        ...buildAlertMessage(id, now),
        kind: 'alertResolved',
      });
    }
  });
  return {};
};
