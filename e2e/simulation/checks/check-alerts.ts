import { messagePayloadSchema } from '@steady/domain/alerts/message-payload';
import type { SimulatedDevice } from '../device';
import { wasReductionAttempted, type Alert } from '../model';
import type { World } from '../world';

function countNotifications({ hardware }: SimulatedDevice, alert: Alert): number {
  return hardware.notifications
    .listHistory()
    .filter(({ channel }) => channel === 'alerts')
    .filter(({ payload }) => messagePayloadSchema.parse(payload).path === `/alerts/${alert.id}`)
    .length;
}

function isDeliveryRequired(alert: Alert): boolean {
  // Crisis tells the user that closing the app loses an alert which could not be stored.
  const wasClosedUnstored = alert.isMemoryOnly && alert.device.state.relaunchedAt > alert.pressedAt;
  return alert.isAcknowledged && !alert.isCanceled && !wasClosedUnstored;
}

/** Each receiver is shown each alert on some device, and no device shows it twice. */
export function checkAlerts({ model, devices }: World): string[] {
  const violations: string[] = [];
  for (const alert of model.alerts.filter(({ precedesRestore }) => !precedesRestore)) {
    for (const link of model.links.filter(({ recipientId }) => recipientId === alert.ownerId)) {
      const counts = devices
        .filter(({ accountId }) => accountId === link.caregiverId)
        .map((device) => countNotifications(device, alert));
      const shownCount = Math.max(...counts);
      const isRequired =
        isDeliveryRequired(alert) && !wasReductionAttempted(model, link, 'crisisAlerts');
      if (shownCount > 1 || (shownCount === 0 && isRequired)) {
        violations.push(`Alert: ${link.caregiverId} was shown ${alert.id} ${shownCount} times`);
      }
    }
  }
  return violations;
}
