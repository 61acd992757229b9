import { ALERT_OPEN_DURATION_MS } from '@steady/domain/alerts/alert';
import { findActiveLinks } from '../../access/active-links';
import { loadCircleNames } from '../../access/circle-names';
import type { Handler } from '../../api/handler';
import { alertsTable, deliveriesTable } from '../tables';

export const listOpenAlerts: Handler<'listOpenAlerts'> = async (
  _input,
  { store, clock, accountId },
) => {
  const links = await findActiveLinks(store, { caregiverId: accountId }, 'crisisAlerts');
  if (links.length === 0) return { alerts: [] };

  const deliveries = await store.find(deliveriesTable, {
    linkId: { in: links.map(({ id }) => id) },
  });
  const unresolved = await store.find(
    alertsTable,
    { id: { in: deliveries.map(({ alertId }) => alertId) }, resolvedAt: null },
    { orderBy: 'receivedAt' },
  );
  if (unresolved.length === 0) return { alerts: [] };
  const latestByOwner = new Map(unresolved.map((alert) => [alert.ownerId, alert]));
  const getCircleName = await loadCircleNames(store, accountId);

  const alerts = deliveries.flatMap(({ alertId, ownerId, seenAt, response }) => {
    const alert = latestByOwner.get(ownerId);
    // Time runs from when this caregiver saw it, so an unseen alert stays.
    const hasExpired = seenAt !== null && clock.now() - seenAt > ALERT_OPEN_DURATION_MS;
    return alert?.id === alertId && !hasExpired
      ? { ...alert, ownerName: getCircleName(ownerId).name, response }
      : [];
  });
  return { alerts: alerts.toSorted((first, second) => second.receivedAt - first.receivedAt) };
};
