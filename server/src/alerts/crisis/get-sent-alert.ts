import { ALERT_OPEN_DURATION_MS, type AlertDelivery } from '@steady/domain/alerts/alert';
import { requireFullAccess } from '../../access/resolve-access';
import type { Handler } from '../../api/handler';
import type { ServerContext } from '../../context';
import { loadDisplayNames } from '../../records/display-names';
import { alertsTable, deliveriesTable } from '../tables';
import { findAlertedLinks } from './change-alert';
import { findReachProblem } from './reach';

async function loadDeliveries(context: ServerContext, alertId: string): Promise<AlertDelivery[]> {
  const { store } = context;
  const linkIds = (await findAlertedLinks(store, [alertId])).map(({ id }) => id);
  const rows = await store.find(deliveriesTable, { alertId, linkId: { in: linkIds } });
  const getName = await loadDisplayNames(
    store,
    rows.map(({ caregiverId }) => caregiverId),
  );
  return Promise.all(
    rows.map(async ({ caregiverId, seenAt, response, respondedAt }) => ({
      caregiverId,
      name: getName(caregiverId),
      isReachable: (await findReachProblem(context, caregiverId)) === null,
      seenAt,
      response,
      respondedAt,
    })),
  );
}

export const getSentAlert: Handler<'getSentAlert'> = async ({ ownerId }, context) => {
  const { store, clock, accountId } = context;
  await requireFullAccess(store, accountId, ownerId);
  const [alert] = await store.find(
    alertsTable,
    { ownerId, resolvedAt: null, receivedAt: { gt: clock.now() - ALERT_OPEN_DURATION_MS } },
    { orderBy: 'receivedAt', order: 'desc', limit: 1 },
  );
  if (!alert) return { alert: null };
  const { id, need, pressedAt, receivedAt } = alert;
  return {
    alert: {
      id,
      ownerId,
      need,
      pressedAt,
      receivedAt,
      deliveries: await loadDeliveries(context, id),
    },
  };
};
