import type { Alert } from '@steady/domain/alerts/alert';
import { findActiveLinks } from '../../access/active-links';
import type { Handler } from '../../api/handler';
import { enqueueJob } from '../../jobs/define-job';
import type { Transaction } from '../../store/store';
import { queueForCaregiver } from '../inbox/queue-message';
import { alertsTable, deliveriesTable } from '../tables';
import { buildAlertMessage, REPEAT_DELAY_MS, repeatAlertPush } from './alert-messages';
import { changeAlert, findAlertedLinks } from './change-alert';

async function createAlert(transaction: Transaction, alert: Alert, now: number): Promise<void> {
  const { id: alertId, ownerId } = alert;
  const pressedAt = Math.min(alert.pressedAt, now);
  await transaction.put(alertsTable, [{ ...alert, pressedAt, receivedAt: now, resolvedAt: null }]);

  for (const link of await findActiveLinks(transaction, { recipientId: ownerId }, 'crisisAlerts')) {
    const { id: linkId, caregiverId } = link;
    await transaction.put(deliveriesTable, [
      { alertId, linkId, ownerId, caregiverId, seenAt: null, response: null, respondedAt: null },
    ]);
    await queueForCaregiver(transaction, link, {
      ...buildAlertMessage(alertId, now),
      kind: 'alert',
      at: pressedAt,
    });
  }
  await enqueueJob(transaction, repeatAlertPush, { alertId }, { delayMs: REPEAT_DELAY_MS });
}

async function changeNeed(
  transaction: Transaction,
  { id, need }: Alert,
  now: number,
): Promise<void> {
  await transaction.update(alertsTable, { id }, { need });
  for (const link of await findAlertedLinks(transaction, [id])) {
    await queueForCaregiver(transaction, link, {
      ...buildAlertMessage(id, now),
      kind: 'alertNeed',
    });
  }
}

/** It has no rate limit: an alert is never dropped. */
export const sendAlert: Handler<'sendAlert'> = async (alert, context) => {
  await changeAlert(context, alert, async (transaction, stored) => {
    const now = context.clock.now();
    if (!stored) return createAlert(transaction, alert, now);
    const hasNewNeed = alert.need !== null && alert.need !== stored.need;
    if (hasNewNeed && stored.resolvedAt === null) await changeNeed(transaction, alert, now);
  });
  return {};
};
