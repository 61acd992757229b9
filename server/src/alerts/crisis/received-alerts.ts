import { ApiError } from '@steady/domain/api/errors';
import { findActiveLinks } from '../../access/active-links';
import type { Queries } from '../../store/store';
import { alertsTable, deliveriesTable } from '../tables';

/** Throws `notFound` unless the alert went to the caregiver over a link that still permits it. */
export async function requireReceivedAlert(queries: Queries, caregiverId: string, alertId: string) {
  const [delivery] = await queries.find(deliveriesTable, { alertId, caregiverId });
  const [link] = delivery
    ? await findActiveLinks(queries, { id: delivery.linkId }, 'crisisAlerts')
    : [];
  const [alert] = await queries.find(alertsTable, { id: alertId });
  if (!delivery || !link || !alert)
    throw new ApiError('notFound', 'id names no alert that this account may read');
  return { alert, delivery, link };
}
