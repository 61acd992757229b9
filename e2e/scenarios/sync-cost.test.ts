import { startLiveSync } from '@steady/app/data/sync/live-sync';
import { seedHistory } from '@steady/dev/demo/seed-history';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { PAGE_VERSION_SPAN } from '@steady/domain/api/records';
import { listInbox } from '@steady/server/alerts/inbox/list-inbox';
import { peopleTable, recordsTable } from '@steady/server/records/tables';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { addCaregiver } from '../support/alerts';
import { listNames, saveContact, syncInOrder } from '../support/contact-edits';
import { startFileServer } from '../support/scenario-server';

// These count requests and queries. `npm run bench` measures time.

const server = await startFileServer();
let account;
let phone;

beforeEach(async () => {
  account = await createTestAccount(server);
  phone = await signInTestClient(server, account);
});

function waitForSignal(topic) {
  return new Promise((resolve) =>
    phone.signals.subscribe((signal) => signal.topic === topic && setImmediate(resolve)),
  );
}

test("the signal of a device's own push starts no sync", async () => {
  onTestFinished(startLiveSync(phone.workspace, account.token, phone.device));
  await waitForSignal('account');
  await phone.sync.syncNow();
  const syncNow = vi.spyOn(phone.sync, 'syncNow');

  await Promise.all([
    waitForSignal('records'),
    new Promise((resolve) => phone.sync.onRunEnd(() => setImmediate(resolve))),
    saveContact(phone, 'a', 'Ana'),
  ]);

  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('a new device receives every record of a history of several pages', async () => {
  await seedHistory(server.context, account.id, { dayCount: 450, seed: 1 });
  const { length: count } = await server.store.find(recordsTable, { ownerId: account.id });
  await phone.sync.syncNow();
  expect(count).toBeGreaterThan(3 * PAGE_VERSION_SPAN);
  expect(await phone.database.execute('SELECT count(*) AS count FROM records')).toEqual([
    { count },
  ]);
});

test('one request crosses a long gap in the versions', async () => {
  await server.store.update(peopleTable, { id: account.id }, { version: 50 * PAGE_VERSION_SPAN });
  await saveContact(phone, 'a', 'Ana');
  const tablet = await signInTestClient(server, account);
  const fetch = vi.spyOn(tablet.device.network, 'fetch');

  await syncInOrder(phone, tablet);

  expect(await listNames(tablet)).toEqual(['Ana']);
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a card with no photo starts no comparison of images', async () => {
  await phone.images.syncImages([account.id]);
  const data = { text: 'Water', color: 'blue', picture: null, groupId: null, order: 0 };
  await phone.writeEdits([{ entity: 'card', id: 'water', data }]);
  const execute = vi.spyOn(phone.database, 'execute');

  await phone.images.syncImages([account.id]);

  expect(execute).not.toHaveBeenCalled();
});

test('the inbox takes as many queries for ten messages as for one', async () => {
  const caregiver = await addCaregiver(server, account, ['crisisAlerts']);
  const queryCounts = new Set();
  for (let index = 0; index < 10; index++) {
    const alert = { ownerId: account.id, id: `alert-${index}`, need: null, pressedAt: 0 };
    await account.callApi('sendAlert', alert);
    const find = vi.fn(server.store.find);
    const context = { ...server.context, store: { find }, accountId: caregiver.id };
    expect((await listInbox({}, context)).messages).toHaveLength(index + 1);
    queryCounts.add(find.mock.calls.length);
  }
  expect(queryCounts.size).toBe(1);
});
