import { once } from 'node:events';
import { startLiveSync } from '@steady/app/data/sync/live-sync';
import { VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { createCameraPhoto } from '@steady/dev/testing/test-photos';
import { PERMISSIONS } from '@steady/domain/access/permissions';
import { SOCKET_PATH, SOCKET_UNAUTHORIZED_CODE } from '@steady/domain/api/socket';
import { verifyToken } from '@steady/server/accounts/session-token';
import { sessionsTable } from '@steady/server/accounts/tables';
import { MAX_SIGNAL_PAGE_LENGTH, MAX_SIGNAL_RECORD_COUNT } from '@steady/server/records/pull-page';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  buildContactEdit,
  listNames,
  saveContact,
  saveContacts,
  syncInOrder,
} from '../support/contact-edits';
import { interceptRequests } from '../support/intercept-requests';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let account, phone, tablet;

beforeEach(async () => {
  account = await createTestAccount(server);
  phone = await signInTestClient(server, account);
  tablet = await signInTestClient(server, account);
  await syncInOrder(phone, tablet);
});

async function openSocket({ token }) {
  const socket = phone.device.network.openSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await once(socket, 'message');
  return socket;
}

/** Pushes the phone's edits, and resolves to the signal that a session of `receiver` gets. */
async function pushAndReceiveSignal(receiver = account) {
  const socket = await openSocket(receiver);
  const [[message]] = await Promise.all([once(socket, 'message'), syncInOrder(phone)]);
  return JSON.parse(message);
}

function buildBareSignal() {
  return { topic: 'records', ownerId: account.id, checkpoint: expect.any(String) };
}

/** Resolves to whether the tablet is up to date after `signal`, with no sync. */
function applySignal({ ownerId, checkpoint, page }) {
  tablet.sync.applySignalPage(ownerId, page);
  return tablet.sync.isAtCheckpoint(ownerId, checkpoint);
}

test("an edit reaches the owner's other device with no pull", async () => {
  onTestFinished(startLiveSync(tablet.workspace, account.token, tablet.device));
  await new Promise(tablet.signals.subscribe);
  await syncInOrder(tablet);
  interceptRequests(tablet, 'syncRecords', () => Promise.reject(new Error('Unexpected pull')));

  await saveContact(phone, 'a', 'Ana');
  await Promise.all([new Promise(tablet.records.subscribe), syncInOrder(phone)]);

  expect(await listNames(tablet)).toEqual(['Ana']);
});

test.each([
  ['caregiver', {}],
  ['guardian', { isGuardian: true }],
])("a %s's signal holds no record and no version", async (_role, overrides) => {
  const caregiver = await createTestAccount(server);
  await insertCareLink(server, account, caregiver, [...PERMISSIONS], overrides);
  await phone.writeEdits([VITAMIN_EDIT]);
  expect(await pushAndReceiveSignal(caregiver)).toEqual(buildBareSignal());
});

test('a session that was ended in SQL is disconnected, and gets no record', async () => {
  const socket = await openSocket(account);
  const onMessage = vi.fn();
  socket.on('message', onMessage);
  const { sessionId } = verifyToken(account.token, server.context.tokenSecret);
  await server.store.remove(sessionsTable, { id: sessionId });

  await saveContact(phone, 'a', 'Ana');
  const [[closeCode]] = await Promise.all([once(socket, 'close'), syncInOrder(phone)]);

  expect(closeCode).toBe(SOCKET_UNAUTHORIZED_CODE);
  expect(onMessage).not.toHaveBeenCalled();
});

test('the session that pushed an edit is not sent it back', async () => {
  await saveContact(phone, 'a', 'Ana');
  expect(await pushAndReceiveSignal(phone.manager.state.get().session)).toEqual(buildBareSignal());
});

test('a batch of many records is left to a pull', async () => {
  await saveContacts(phone, MAX_SIGNAL_RECORD_COUNT + 1);
  expect(await pushAndReceiveSignal()).toEqual(buildBareSignal());
});

test('a long record is left to a pull', async () => {
  const edit = buildContactEdit('a', 'Ana');
  const data = { ...edit.data, unknownField: 'a'.repeat(MAX_SIGNAL_PAGE_LENGTH) };
  await phone.writeEdits([{ ...edit, data }]);
  expect(await pushAndReceiveSignal()).toEqual(buildBareSignal());
});

test('a page that follows a missed signal is left to a pull', async () => {
  await saveContact(phone, 'a', 'Ana');
  await pushAndReceiveSignal();
  await saveContact(phone, 'b', 'Ben');
  expect(await applySignal(await pushAndReceiveSignal())).toBe(false);
});

test('a device whose last sync failed leaves a page to a pull, which pushes first', async () => {
  await saveContact(tablet, 'a', 'Unsent');
  tablet.device.network.setOffline(true);
  await tablet.sync.syncNow();
  await saveContact(phone, 'a', 'Ana');
  expect(await applySignal(await pushAndReceiveSignal())).toBe(false);
});

test('a page that cannot be stored is left to a pull', async () => {
  await saveContact(phone, 'a', 'Ana');
  tablet.device.databases.faults.isDiskFull = true;
  expect(await applySignal(await pushAndReceiveSignal())).toBe(false);
});

test("a page's photo is downloaded", async () => {
  const { dataUri } = await createCameraPhoto();
  await account.callApi('uploadImage', { ownerId: account.id, imageId: 'photo', dataUri });
  const picture = { kind: 'image', imageId: 'photo' };
  const data = { text: 'Water', color: 'blue', picture, groupId: null, order: 0 };
  await phone.writeEdits([{ entity: 'card', id: 'water', data }]);
  const download = new Promise(tablet.images.subscribe);

  await applySignal(await pushAndReceiveSignal());

  expect(await download).toBe('photo');
});
