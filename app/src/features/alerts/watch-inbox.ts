import { messagePayloadSchema } from '@steady/domain/alerts/message-payload';
import { INBOX_PAGE_SIZE, type WordedMessage } from '@steady/domain/api/alerts';
import { groupBy } from '@steady/domain/group-by';
import type { LocalValue } from '../../data/local-values/local-values';
import { isSimpleModeValue } from '../../data/profiles/switch-profile';
import { createSerialTask } from '../../data/serial-task';
import type { Workspace } from '../../data/session/workspace';
import type { Device } from '../../device/device';
import { configureChannels } from '../reminders/configure-channels';
import { permissionValue } from '../reminders/notification-permission';
import { refreshOwnAlert } from './own-alert';

/** The server lists a message again if its acknowledgement is lost. */
const shownMessageIdsValue: LocalValue<string[]> = { key: 'shownMessageIds', defaultValue: [] };

/** Shows `message` in place of earlier ones about the same screen, unless its remote push is showing. */
async function showMessage(
  { notifications }: Device,
  { title, body, isUrgent, payload }: WordedMessage,
) {
  let isShowing = false;
  for (const delivered of await notifications.listDelivered()) {
    const shown = messagePayloadSchema.safeParse(delivered.payload).data;
    if (shown?.messageId === payload.messageId) isShowing = true;
    else if (shown?.path === payload.path) await notifications.dismiss(delivered.id);
  }
  if (isShowing) return;
  const channel = isUrgent ? 'alerts' : 'updates';
  await notifications.show({
    id: payload.messageId,
    title,
    body,
    channel,
    isTimeSensitive: isUrgent,
    payload,
  });
}

async function showMessageOnce({ localValues }: Workspace, device: Device, message: WordedMessage) {
  const { messageId } = message.payload;
  if (localValues.get(shownMessageIdsValue).includes(messageId)) return;
  await showMessage(device, message);
  // Stored after showing, so a crash or a full disk can repeat a message and never drop one.
  const shownIds = [...localValues.get(shownMessageIdsValue), messageId].slice(-INBOX_PAGE_SIZE);
  await localValues.set(shownMessageIdsValue, shownIds).catch(() => undefined);
}

/** In simple mode the guardian is not the one holding the device, and may be whom it is alerting. */
async function canShowMessages({ localValues }: Workspace, { notifications }: Device) {
  return !localValues.get(isSimpleModeValue) && (await notifications.getPermission()) === 'granted';
}

/** A device that cannot show the messages leaves them for the account's other devices and for email. */
export async function receiveMessages(workspace: Workspace, device: Device): Promise<void> {
  if (!(await canShowMessages(workspace, device))) return;
  const { messages } = await workspace.callApi('listInbox', {});
  if (messages.length === 0) return;

  await configureChannels(workspace, device);
  for (const [newest] of groupBy(messages, ({ payload }) => payload.path).values()) {
    if (newest?.shouldNotify) await showMessageOnce(workspace, device, newest);
  }
  await workspace.callApi('acknowledgeMessages', {
    ids: messages.map(({ payload }) => payload.messageId),
  });
}

/** Keeps the inbox, the push token and this device's own alerts current. Returns the stop function. */
export function watchInbox(workspace: Workspace, device: Device): () => void {
  const { signals, commands, localValues, callApi, listOwnerIds } = workspace;
  const serializeLocalInputs = () =>
    JSON.stringify([localValues.get(permissionValue), localValues.get(isSimpleModeValue)]);
  let localInputs = serializeLocalInputs();
  let hasRegisteredToken: boolean | null = null;

  // The server takes a token to mean that pushes show, so it has one only while they may.
  const updatePushToken = createSerialTask(async () => {
    const canShow = await canShowMessages(workspace, device);
    if (canShow === hasRegisteredToken) return;
    await callApi('setPushToken', {
      token: canShow ? await device.push.getToken() : null,
    });
    hasRegisteredToken = canShow;
  });
  const updateInbox = createSerialTask(() => receiveMessages(workspace, device));
  const updateOwnAlerts = createSerialTask(() =>
    Promise.all(listOwnerIds().map((ownerId) => refreshOwnAlert(workspace, ownerId))),
  );

  function updateAll(): void {
    updateInbox();
    updateOwnAlerts();
    updatePushToken();
  }

  const unsubscribers = [
    signals.subscribe(({ topic }) => {
      if (topic === 'account') updateAll();
    }),
    commands.subscribe((event) => {
      if (event === 'settled') updateOwnAlerts();
    }),
    localValues.subscribe(() => {
      if (serializeLocalInputs() === localInputs) return;
      localInputs = serializeLocalInputs();
      updateAll();
    }),
  ];
  updateAll();
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
