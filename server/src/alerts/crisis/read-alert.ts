import { loadCircleNames } from '../../access/circle-names';
import { notifyWithGuardians } from '../../access/guardians';
import type { Handler } from '../../api/handler';
import { deliveriesTable } from '../tables';
import { requireReceivedAlert } from './received-alerts';

export const readAlert: Handler<'readAlert'> = async ({ id }, { store, clock, accountId }) => {
  const { alert, delivery, link } = await requireReceivedAlert(store, accountId, id);
  if (delivery.seenAt === null) {
    await store.transaction([], async (transaction) => {
      await transaction.update(
        deliveriesTable,
        { alertId: id, linkId: link.id },
        { seenAt: clock.now() },
      );
      await notifyWithGuardians(transaction, [alert.ownerId]);
    });
  }
  const getCircleName = await loadCircleNames(store, accountId);
  return { ...alert, ownerName: getCircleName(alert.ownerId).name, response: delivery.response };
};
