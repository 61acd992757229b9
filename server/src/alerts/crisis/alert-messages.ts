import { MINUTE_MS } from '@steady/domain/time/clock';
import type { Job } from '../../jobs/define-job';
import { enqueuePushes } from '../push/push-jobs';
import { alertsTable, deliveriesTable, messagesTable } from '../tables';

export const REPEAT_DELAY_MS = 3 * MINUTE_MS;

/** The fields that every message to a caregiver about one alert shares. */
export function buildAlertMessage(alertId: string, createdAt: number) {
  return { path: `/alerts/${alertId}`, permission: 'crisisAlerts' as const, createdAt };
}

/** One sound is easy to miss, so an open alert is pushed once more to whoever has not seen it. */
export const repeatAlertPush: Job<{ alertId: string }> = {
  name: 'repeat_alert_push',
  run: ({ alertId }, { store }) =>
    store.transaction([], async (transaction) => {
      const [alert] = await transaction.find(alertsTable, { id: alertId, resolvedAt: null });
      if (!alert) return;
      const unseen = await transaction.find(deliveriesTable, { alertId, seenAt: null });
      const messages = await transaction.find(messagesTable, {
        ...buildAlertMessage(alertId, alert.receivedAt),
        kind: 'alert',
        receiverId: { in: unseen.map(({ caregiverId }) => caregiverId) },
      });
      for (const message of messages) await enqueuePushes(transaction, message);
    }),
};
