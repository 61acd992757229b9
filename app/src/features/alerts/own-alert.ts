import type { Alert, AlertDelivery } from '@steady/domain/alerts/alert';
import type { EndpointInput } from '@steady/domain/api/contract';
import type { LocalValue } from '../../data/local-values/local-values';
import type { Workspace } from '../../data/session/workspace';
import type { QueuedCommand } from '../../data/sync/command-queue';

export interface OwnAlert extends Alert {
  /** Both are null until the server has confirmed that it has the alert. */
  receivedAt: number | null;
  deliveries: AlertDelivery[] | null;
}

export type AlertEndpoint = 'sendAlert' | 'resolveAlert';

/** The open alert of someone on this device, stored so that Crisis shows its state offline. */
export function getOwnAlertValue(ownerId: string): LocalValue<OwnAlert | null> {
  return { key: `ownAlert.${ownerId}`, defaultValue: null };
}

export function findAlertCommand(
  commands: QueuedCommand[],
  endpoint: AlertEndpoint,
  ownerId: string,
) {
  return commands.find(
    (command) => command.endpoint === endpoint && command.input.ownerId === ownerId,
  );
}

/** One command id serves both endpoints, so cancelling an alert replaces its queued send. */
async function submitCommand<Name extends AlertEndpoint>(
  { commands, localValues, signals }: Workspace,
  endpoint: Name,
  input: EndpointInput<Name>,
  alertAfter: OwnAlert | null,
): Promise<void> {
  // If storage fails, both stay in memory, and the alert is sent from there.
  await commands
    .enqueueCommand({ id: `alert.${input.id}`, endpoint, input }, 'alert')
    .catch(() => undefined);
  await localValues.set(getOwnAlertValue(input.ownerId), alertAfter).catch(() => undefined);
  signals.emit({ topic: 'account' });
}

/** Sends a new alert, or the changed need of an open one. */
export function sendAlert(workspace: Workspace, alert: OwnAlert): Promise<void> {
  const { id, ownerId, need, pressedAt } = alert;
  return submitCommand(workspace, 'sendAlert', { id, ownerId, need, pressedAt }, alert);
}

/** Both "Cancel alert" and "I'm OK now": a send that timed out may have arrived all the same. */
export function endAlert(workspace: Workspace, { id, ownerId }: Alert): Promise<void> {
  return submitCommand(workspace, 'resolveAlert', { id, ownerId }, null);
}

/** Stores the server's state of the alert, unless this device has a change that the server lacks. */
export async function refreshOwnAlert(
  { commands, callApi, localValues }: Workspace,
  ownerId: string,
): Promise<void> {
  const value = getOwnAlertValue(ownerId);
  const storedBefore = localValues.get(value);
  const queued = await commands.listCommands();
  const isEnding = findAlertCommand(queued, 'resolveAlert', ownerId)?.errorCode === null;
  const unsent = findAlertCommand(queued, 'sendAlert', ownerId);
  if (unsent?.endpoint === 'sendAlert' && !storedBefore) {
    // The command outlived its state, after a crash or a storage failure.
    const alert = { ...unsent.input, receivedAt: null, deliveries: null };
    return localValues.set(value, alert).catch(() => undefined);
  }
  if (isEnding || unsent) return;

  const { alert } = await callApi('getSentAlert', { ownerId });
  if (localValues.get(value) === storedBefore && alert !== storedBefore)
    await localValues.set(value, alert);
}
