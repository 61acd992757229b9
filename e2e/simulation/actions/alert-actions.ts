import { endAlert, getOwnAlertValue, sendAlert } from '@steady/app/features/alerts/own-alert';
import type { Alert } from '../model';
import type { Action } from '../world';
import { listControllingDevices } from './link-actions';

export const pressAlert: Action = async (world) => {
  const { random, model, ownerIds, clock } = world;
  const ownerId = random.drawItem(ownerIds);
  const device = random.drawItem(listControllingDevices(world, ownerId));
  const { workspace, runTask } = device.app;
  const id = `alert-${model.alerts.length}`;
  const alert: Alert = {
    id,
    ownerId,
    device,
    pressedAt: clock.now(),
    isAcknowledged: false,
    isCanceled: false,
    isMemoryOnly: device.hardware.databases.faults.isDiskFull,
    precedesRestore: false,
  };
  model.alerts.push(alert);
  const pressedAt = workspace.serverClock.now();
  alert.isAcknowledged = await runTask(
    sendAlert(workspace, {
      id,
      ownerId,
      pressedAt,
      need: null,
      receivedAt: null,
      deliveries: null,
    }),
  );
  return `${device.name} sends ${id} for ${ownerId}`;
};

export const cancelAlert: Action = async ({ model }) => {
  const alert = model.alerts.at(-1);
  if (!alert) return null;
  const { workspace, runTask } = alert.device.app;
  const shownAlert = workspace.localValues.get(getOwnAlertValue(alert.ownerId));
  if (shownAlert?.id !== alert.id) return null;
  alert.isCanceled = true;
  await runTask(endAlert(workspace, shownAlert));
  return `${alert.device.name} ends ${alert.id}`;
};

/** The user clears the notifications and opens the app. */
export const openInbox: Action = async ({ devices, model, random }) => {
  const { name, state, hardware, app } = random.drawItem(
    devices.filter(({ accountId }) => model.links.some((link) => link.caregiverId === accountId)),
  );
  // Without its record of a shown message, the app relies on the notification still being there.
  if (!state.mayHaveLostWrites) {
    for (const { id } of await hardware.notifications.listDelivered()) {
      await hardware.notifications.dismiss(id);
    }
  }
  app.triggers.inbox();
  return `${name} opens its inbox`;
};
