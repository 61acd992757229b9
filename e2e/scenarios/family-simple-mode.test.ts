import { storedPinValue } from '@steady/app/data/profiles/lock-backup';
import {
  checkPin,
  endSimpleMode,
  resetPin,
  savePin,
  startSimpleMode,
} from '@steady/app/data/profiles/simple-mode';
import { isSimpleModeValue, switchProfile } from '@steady/app/data/profiles/switch-profile';
import { syncProfiles } from '@steady/app/data/profiles/sync-profiles';
import { recordZoneChanges } from '@steady/app/data/session/record-zone-change';
import { receiveMessages } from '@steady/app/features/alerts/watch-inbox';
import { launchTestClient } from '@steady/dev/testing/test-client';
import { beforeEach, expect, test } from 'vitest';
import { createFamily, signInGuardian } from '../support/family';
import { getOutcome } from '../support/get-outcome';
import { startFileServer } from '../support/scenario-server';

const PIN = '2468';

const server = await startFileServer();
let ana, ben, leo, password, tablet, device;

beforeEach(async () => {
  ({ ana, ben, leo, password } = await createFamily(server));
  tablet = await signInGuardian(server, ana);
  device = tablet.device;
  await switchProfile(tablet, leo.id);
  await savePin(tablet, device, PIN);
  await startSimpleMode(tablet, device);
});

function getLockedId({ localValues }) {
  return localValues.get(isSimpleModeValue) ? localValues.getViewerId() : null;
}

test('the person cannot be changed', async () => {
  await switchProfile(tablet, ana.id);
  expect(getLockedId(tablet)).toBe(leo.id);
});

test('the lock holds when the database does not open', async () => {
  const databases = { ...device.databases, open: () => Promise.reject(new Error('I/O error')) };
  const relaunched = await launchTestClient({ ...device, databases });
  expect(relaunched.hasStorage).toBe(false);
  expect(getLockedId(relaunched)).toBe(leo.id);
});

test('an ended lock does not come back after a restart', async () => {
  await endSimpleMode(tablet, device);
  expect(getLockedId(await launchTestClient(device))).toBeNull();
});

test('a restart does not end a lockout', async () => {
  for (let count = 0; count < 5; count++) await checkPin(tablet, device, '0000');
  const relaunched = await launchTestClient(device);
  expect(await checkPin(relaunched, device, PIN)).toMatchObject({ isCorrect: false });
});

test("deleting the profile elsewhere does not open the guardian's records", async () => {
  await ben.callApi('deleteProfile', { ownerId: leo.id, password });
  await syncProfiles(tablet);
  expect(getLockedId(tablet)).toBe(leo.id);
});

test('a wrong password does not reset the PIN', async () => {
  expect(await getOutcome(resetPin(tablet.manager, device, 'wrong'))).toBe('wrongPassword');
  expect(getLockedId(tablet)).toBe(leo.id);
});

test('the password resets the PIN after the session has ended', async () => {
  await tablet.callApi('signOut', {});
  await resetPin(tablet.manager, device, password);
  const { workspace } = await tablet.manager.openWorkspace();
  expect(getLockedId(workspace)).toBeNull();
  expect(workspace.localValues.get(storedPinValue)).toBeNull();
});

test("the child's own alert is left for the guardian's other devices", async () => {
  const alert = { ownerId: leo.id, id: leo.id, need: null, pressedAt: server.clock.now() };
  await tablet.callApi('sendAlert', alert);
  await receiveMessages(tablet, device);
  expect(device.notifications.listHistory()).toEqual([]);
  expect((await ana.callApi('listInbox', {})).messages).toMatchObject([
    { title: 'Leo needs help' },
  ]);
});

test("the child's schedule follows the locked device", async () => {
  await recordZoneChanges(tablet, device);
  device.system.settings.zone = 'Asia/Tokyo';
  await recordZoneChanges(tablet, device);
  const changes = await tablet.records.createReader(leo.id).list('zoneChange');
  expect(changes.map(({ zone }) => zone)).toContain('Asia/Tokyo');
});
