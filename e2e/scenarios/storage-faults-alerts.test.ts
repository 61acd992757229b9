import {
  endAlert,
  getOwnAlertValue,
  refreshOwnAlert,
  sendAlert,
} from '@steady/app/features/alerts/own-alert';
import { receiveMessages } from '@steady/app/features/alerts/watch-inbox';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { launchTestClient, signInTestClient } from '@steady/dev/testing/test-client';
import { beforeEach, expect, test } from 'vitest';
import { interceptRequests } from '../support/intercept-requests';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let phone;
let caregiverPhone;
let alert;

beforeEach(async () => {
  const account = await createTestAccount(server);
  const caregiver = await createTestAccount(server);
  await insertCareLink(server, account, caregiver, ['crisisAlerts']);
  phone = await signInTestClient(server, account);
  caregiverPhone = await signInTestClient(server, caregiver);
  alert = {
    id: phone.device.system.createId(),
    ownerId: account.id,
    need: null,
    pressedAt: server.clock.now(),
    receivedAt: null,
    deliveries: null,
  };
});

function relaunchWithFault({ device }, faultName) {
  device.databases.faults[faultName] = true;
  return launchTestClient(device);
}

/** Syncs `workspace`, then resolves to the title of everything that the caregiver has been shown. */
async function deliverAlerts(workspace = phone.workspace) {
  await workspace.sync.syncNow();
  await receiveMessages(caregiverPhone.workspace, caregiverPhone.device);
  return caregiverPhone.device.notifications.listHistory().map(({ title }) => title);
}

test.each(['isDiskFull', 'isUnavailable'])(
  '%s: an alert that is pressed offline goes after reconnection',
  async (faultName) => {
    phone = await relaunchWithFault(phone, faultName);
    phone.device.network.setOffline(true);
    await sendAlert(phone.workspace, alert);
    phone.device.network.setOffline(false);
    expect(await deliverAlerts()).toEqual(['Sam needs help']);
  },
);

test.each(['isDiskFull', 'isUnavailable'])(
  "%s: the caregiver's phone still shows an alert",
  async (faultName) => {
    caregiverPhone = await relaunchWithFault(caregiverPhone, faultName);
    await sendAlert(phone.workspace, alert);
    expect(await deliverAlerts()).toEqual(['Sam needs help']);
  },
);

test('an alert that is only in memory outlives "Try again"', async () => {
  phone = await relaunchWithFault(phone, 'isUnavailable');
  await sendAlert(phone.workspace, alert);
  const { workspace } = await phone.manager.reopenWorkspace();
  expect(await deliverAlerts(workspace)).toEqual(['Sam needs help']);
});

test('Crisis shows a queued alert whose state was not stored', async () => {
  phone = await relaunchWithFault(phone, 'isUnavailable');
  await sendAlert(phone.workspace, alert);
  const { workspace } = await phone.manager.reopenWorkspace();
  await refreshOwnAlert(workspace, alert.ownerId);
  expect(workspace.localValues.get(getOwnAlertValue(alert.ownerId))).toEqual(alert);
});

test('a stored alert can be cancelled on a full disk', async () => {
  await sendAlert(phone.workspace, alert);
  phone.device.databases.faults.isDiskFull = true;
  await endAlert(phone.workspace, alert);
  expect(await deliverAlerts()).toEqual([]);
});

test('a damaged command blocks no alert', async () => {
  await phone.database.execute(
    "INSERT INTO commands VALUES ('damaged', 'sendAlert', '{broken', 0, NULL)",
  );
  phone = await launchTestClient(phone.device);
  await sendAlert(phone.workspace, alert);
  expect(await deliverAlerts()).toEqual(['Sam needs help']);
});

test('a dismissed alert is not shown again after its acknowledgement is lost', async () => {
  const { notifications } = caregiverPhone.device;
  await sendAlert(phone.workspace, alert);
  const stopIntercepting = interceptRequests(caregiverPhone, 'acknowledgeMessages', () =>
    Promise.reject(new TypeError('Network request failed')),
  );
  await expect(deliverAlerts()).rejects.toMatchObject({ code: 'offline' });
  stopIntercepting();
  await notifications.dismiss(notifications.listHistory()[0].id);

  caregiverPhone = await launchTestClient(caregiverPhone.device);

  expect(await deliverAlerts()).toEqual(['Sam needs help']);
});
