import {
  purgeLocationPoints as purgeDevicePoints,
  recordLocationEvent,
} from '@steady/app/features/location/location-history';
import { registerLocationTask } from '@steady/app/features/location/location-task';
import { createFakeDevice } from '@steady/dev/device/fake-device';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { launchTestClient, signInTestClient } from '@steady/dev/testing/test-client';
import { createTestClock } from '@steady/dev/testing/test-clock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@steady/domain/time/clock';
import { createRecordReader } from '@steady/server/records/find-records';
import { beforeEach, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let account;
let phone;

async function signInDevice(device) {
  const client = await signInTestClient(server, account, device);
  registerLocationTask(client.device, client.manager);
  return client;
}

const recordDecision = (client, kind) => recordLocationEvent(client.workspace, client.device, kind);

async function enableRecording(client) {
  await client.device.location.requestAccess();
  await recordDecision(client, 'enabled');
  await client.device.location.startUpdates({ title: '', body: '' });
}

const buildFix = (at) => ({ at, lat: 40.4, lng: -3.7, accuracyM: 20 });

function deliverFixAfter(durationMs, client = phone) {
  server.clock.advance(durationMs);
  return client.device.location.deliverFixes([buildFix(server.clock.now())]);
}

const listDevicePoints = (client = phone) => client.reader.list('locationPoint');
const listServerPoints = () => createRecordReader(server.store, account.id).list('locationPoint');

beforeEach(async () => {
  account = await createTestAccount(server);
  phone = await signInDevice();
  await enableRecording(phone);
});

test('a background launch, with no screen, stores a fix and uploads it', async () => {
  const relaunched = await launchTestClient(phone.device);
  registerLocationTask(relaunched.device, relaunched.manager);

  await deliverFixAfter(MINUTE_MS, relaunched);

  expect(await listServerPoints()).toMatchObject([{ lat: 40.4, lng: -3.7, accuracyM: 20 }]);
});

test('the device keeps points 15 minutes apart across batches', async () => {
  for (const minuteCount of [1, 7, 7, 2]) await deliverFixAfter(minuteCount * MINUTE_MS);
  expect(await listDevicePoints()).toHaveLength(2);
});

test('two concurrent batches store one point', async () => {
  await Promise.all([deliverFixAfter(MINUTE_MS), deliverFixAfter(MINUTE_MS)]);
  expect(await listDevicePoints()).toHaveLength(1);
});

test('an invalid fix does not cost the valid one in its batch', async () => {
  server.clock.advance(MINUTE_MS);
  const fix = buildFix(server.clock.now());
  await phone.device.location.deliverFixes([{ ...fix, accuracyM: -1 }, fix]);
  expect(await listDevicePoints()).toMatchObject([{ accuracyM: 20 }]);
});

test('nothing is stored once the system permission is withdrawn', async () => {
  phone.device.location.state.access = 'notGranted';
  await deliverFixAfter(MINUTE_MS);
  expect(await listDevicePoints()).toEqual([]);
});

test('a fix that arrives after turning off is dropped', async () => {
  await recordDecision(phone, 'disabled');
  await deliverFixAfter(HOUR_MS);
  expect(await listDevicePoints()).toEqual([]);
});

test('turning off from another device stops the updates of the one that records', async () => {
  const tablet = await signInDevice();
  await phone.sync.syncNow();
  await tablet.sync.syncNow();
  await recordDecision(tablet, 'disabled');
  await tablet.sync.syncNow();

  await deliverFixAfter(HOUR_MS);

  expect(phone.device.location.state.isUpdating).toBe(false);
  expect(await listServerPoints()).toEqual([]);
});

test('a second device of the account does not record', async () => {
  const tablet = await signInDevice();
  await tablet.device.location.requestAccess();
  await phone.sync.syncNow();
  await tablet.sync.syncNow();

  await deliverFixAfter(MINUTE_MS, tablet);

  expect(await listDevicePoints(tablet)).toEqual([]);
});

test('signing out stops the updates', async () => {
  await phone.manager.endSession();
  expect(phone.device.location.state.isUpdating).toBe(false);
});

test("a device whose clock is a year ahead dates its point by the server's clock", async () => {
  const clock = createTestClock(server.clock.now() + 365 * DAY_MS);
  const tablet = await signInDevice(createFakeDevice({ apiUrl: server.url, clock }));
  await enableRecording(tablet);
  for (const runningClock of [clock, server.clock]) runningClock.advance(MINUTE_MS);

  await tablet.device.location.deliverFixes([buildFix(clock.now())]);

  const [{ at }] = await listServerPoints();
  expect(Math.abs(at - server.clock.now())).toBeLessThan(MINUTE_MS);
});

test('deleting the history empties the device at once, and the server on sync', async () => {
  await deliverFixAfter(MINUTE_MS);
  server.clock.advance(MINUTE_MS);

  await recordDecision(phone, 'cleared');
  expect(await listDevicePoints()).toEqual([]);
  expect(await listServerPoints()).toHaveLength(1);

  await phone.sync.syncNow();
  expect(await listServerPoints()).toEqual([]);
});

test('the device purges a point after 30 days', async () => {
  await deliverFixAfter(MINUTE_MS);
  await deliverFixAfter(2 * HOUR_MS);
  server.clock.advance(30 * DAY_MS - HOUR_MS);

  await purgeDevicePoints(phone.workspace);

  expect(await listDevicePoints()).toHaveLength(1);
});
