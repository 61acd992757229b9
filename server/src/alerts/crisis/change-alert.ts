import type { Alert } from '@steady/domain/alerts/alert';
import { ApiError } from '@steady/domain/api/errors';
import { findActiveLinks } from '../../access/active-links';
import type { CareLinkRow } from '../../access/care-links-table';
import { requireFullAccess } from '../../access/resolve-access';
import type { RequestContext } from '../../api/handler';
import { getPersonLockKey } from '../../records/people';
import type { Queries, Transaction } from '../../store/store';
import { alertsTable, deliveriesTable, type AlertRow } from '../tables';

/** The links that received one of `alertIds` and may still read it. */
export async function findAlertedLinks(
  queries: Queries,
  alertIds: string[],
): Promise<CareLinkRow[]> {
  const deliveries = await queries.find(deliveriesTable, { alertId: { in: alertIds } });
  return findActiveLinks(
    queries,
    { id: { in: deliveries.map(({ linkId }) => linkId) } },
    'crisisAlerts',
  );
}

/** Runs the sender's `change` under the owner's lock, then signals everyone who can see alerts. */
export function changeAlert(
  { store, accountId }: RequestContext,
  { id, ownerId }: Pick<Alert, 'id' | 'ownerId'>,
  change: (transaction: Transaction, stored: AlertRow | undefined) => Promise<void>,
): Promise<void> {
  return store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    await requireFullAccess(transaction, accountId, ownerId);
    const [stored] = await transaction.find(alertsTable, { id });
    if (stored && stored.ownerId !== ownerId)
      throw new ApiError('forbidden', 'id names an alert of another owner');

    await change(transaction, stored);
    const links = await findActiveLinks(transaction, { recipientId: ownerId }, 'crisisAlerts');
    await transaction.notify([ownerId, ...links.map(({ caregiverId }) => caregiverId)], {
      topic: 'account',
    });
  });
}
