import { randomUUID } from 'node:crypto';
import { receiveMessages, watchInbox } from '@steady/app/features/alerts/watch-inbox';
import { startPushService } from '@steady/dev/push/push-service';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { repeatAlertPush } from '@steady/server/alerts/crisis/alert-messages';
import { createExpoPushSender } from '@steady/server/alerts/push/expo-push-sender';
import { checkPushReceipt } from '@steady/server/alerts/push/push-jobs';
import { pushTokensTable } from '@steady/server/alerts/tables';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { addCaregiver, sendTestAlert } from '../support/alerts';
import { buildPreferencesEdit } from '../support/reminder-edits';
import { startFileServer } from '../support/scenario-server';

const service = await startPushService();
afterAll(() => service.close());
const server = await startFileServer({
  pushSender: createExpoPushSender(service),
  logStream: { write: () => true },
});
let sam;
let ana;
let token;

beforeEach(async () => {
  sam = await createTestAccount(server);
  ana = await addCaregiver(server, sam, ['crisisAlerts'], { language: 'es' });
  token = `ExponentPushToken[${randomUUID()}]`;
  await ana.callApi('setPushToken', { token });
});

const findTokenRows = () => server.store.find(pushTokensTable, { token });

async function listPushes() {
  await server.drainJobs();
  return service.messages.filter(({ to }) => to === token);
}

async function checkFirstReceipt() {
  const [{ ticketId, data }] = await listPushes();
  const [{ id: tokenId }] = await findTokenRows();
  await checkPushReceipt.run({ ticketId, tokenId, messageId: data.messageId }, server.context);
}

test("an alert is a visible, audible, high-priority push in the receiver's language", async () => {
  const { id } = await sendTestAlert(server, sam);
  expect(await listPushes()).toMatchObject([
    {
      title: 'Sam necesita ayuda',
      body: expect.stringContaining('Alerta enviada: 7:0'),
      priority: 'high',
      sound: 'default',
      channelId: 'alerts-1',
      interruptionLevel: 'time-sensitive',
      data: { path: `/alerts/${id}` },
    },
  ]);
});

test('with push off, an alert is pushed and a note is not', async () => {
  await ana.writeEdits([buildPreferencesEdit({ pushOn: false })]);
  await sam.callApi('sendNote', { linkId: ana.linkId, id: 'note', text: 'Hello' });
  await sendTestAlert(server, sam);
  expect(await listPushes()).toMatchObject([{ title: 'Sam needs help' }]);
});

test('a push is sent again after the service answers 503', async () => {
  service.faults.push(503);
  await sendTestAlert(server, sam);
  await expect.poll(listPushes, { timeout: 20_000, interval: 250 }).toHaveLength(1);
  expect(service.faults).toEqual([]);
});

test('a request to a service that never answers times out', async () => {
  const unresponsiveService = await startPushService();
  unresponsiveService.faults.push('hang');
  const sender = createExpoPushSender({ ...unresponsiveService, timeoutMs: 100 });
  await expect(sender.fetchReceipt('ticket')).rejects.toMatchObject({ name: 'TimeoutError' });
  await unresponsiveService.close();
});

test('a token that a ticket reports as unregistered is deleted', async () => {
  service.ticketErrors.set(token, 'DeviceNotRegistered');
  await sendTestAlert(server, sam);
  await server.drainJobs();
  expect(await findTokenRows()).toEqual([]);
});

test.each([
  ['DeviceNotRegistered', { tokenCount: 0, pushCount: 1 }],
  ['MessageRateExceeded', { tokenCount: 1, pushCount: 2 }],
  ['InvalidCredentials', { tokenCount: 1, pushCount: 1 }],
])('a receipt with %s leaves %o', async (errorCode, expected) => {
  service.receiptErrors.set(token, errorCode);
  await sendTestAlert(server, sam);
  await checkFirstReceipt();
  expect({
    tokenCount: (await findTokenRows()).length,
    pushCount: (await listPushes()).length,
  }).toEqual(expected);
});

test('an unseen alert is pushed once more', async () => {
  const { id } = await sendTestAlert(server, sam);
  await repeatAlertPush.run({ alertId: id }, server.context);
  expect(await listPushes()).toHaveLength(2);
});

test('a seen alert is not pushed again', async () => {
  const { id } = await sendTestAlert(server, sam);
  await ana.callApi('readAlert', { id });
  await repeatAlertPush.run({ alertId: id }, server.context);
  expect(await listPushes()).toHaveLength(1);
});

test('a device that has signed out gets no push', async () => {
  await ana.callApi('signOut', {});
  await sendTestAlert(server, sam);
  expect(await listPushes()).toEqual([]);
});

test('a token that another account registers stops receiving for the first', async () => {
  await (await createTestAccount(server)).callApi('setPushToken', { token });
  await sendTestAlert(server, sam);
  expect(await listPushes()).toEqual([]);
});

test('a push token makes a caregiver with email off reachable', async () => {
  await ana.writeEdits([buildPreferencesEdit({ emailOn: false })]);
  expect(await ana.callApi('getAlertReach', { ownerId: ana.id })).toEqual({ problem: null });
});

test('the app shows no second notification while the remote push is showing', async () => {
  const { workspace, device } = await signInTestClient(server, ana);
  await sendTestAlert(server, sam);
  const [{ title, body, data }] = await listPushes();
  await device.notifications.show({ id: 'remote', title, body, payload: data });
  await receiveMessages(workspace, device);
  expect(device.notifications.listHistory()).toMatchObject([{ id: 'remote' }]);
});

test('the server has the token of an open app only while notifications are allowed', async () => {
  const { workspace, device } = await signInTestClient(server, ana);
  token = await device.push.getToken();
  onTestFinished(watchInbox(workspace, device));
  await expect.poll(findTokenRows, { timeout: 10_000 }).toHaveLength(1);

  device.notifications.state.permission = 'denied';
  workspace.signals.emit({ topic: 'account' });
  await expect.poll(findTokenRows, { timeout: 10_000 }).toEqual([]);
});
