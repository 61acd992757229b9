import { listUnsentRecords } from '@steady/app/data/sync/outbox';
import { createFakeDevice } from '@steady/dev/device/fake-device';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { HAS_POSTGRES } from '@steady/dev/testing/test-backend';
import { launchTestClient, signInTestClient } from '@steady/dev/testing/test-client';
import { createTestClock } from '@steady/dev/testing/test-clock';
import { DAY_MS, MINUTE_MS } from '@steady/domain/time/clock';
import { sessionsTable } from '@steady/server/accounts/tables';
import { checkpointsTable, peopleTable, recordsTable } from '@steady/server/records/tables';
import { beforeEach, expect, test } from 'vitest';
import {
  buildContactEdit,
  listNames,
  saveContact,
  saveContacts,
  syncInOrder,
} from '../support/contact-edits';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let account;
let phone;
let tablet;

beforeEach(async () => {
  account = await createTestAccount(server);
  const clock = createTestClock(server.clock.now());
  phone = await signInTestClient(
    server,
    account,
    createFakeDevice({ apiUrl: server.url, clock, platform: 'ios' }),
  );
  tablet = await signInTestClient(server, account);
});

test('an edit made offline survives a restart and reaches a second device', async () => {
  phone.device.network.setOffline(true);
  await saveContact(phone, 'a', 'Mum');
  expect(await phone.sync.syncNow()).toBe('offline');
  phone = await launchTestClient(phone.device);
  phone.device.network.setOffline(false);

  await syncInOrder(phone, tablet);

  expect(await listNames(tablet)).toEqual(['Mum']);
});

test.runIf(HAS_POSTGRES)('PostgreSQL keeps a record over a server restart', async () => {
  await saveContact(phone, 'a', 'Mum');
  await syncInOrder(phone);
  await server.restart();
  await expect.poll(tablet.sync.syncNow).toBe('synced');
  expect(await listNames(tablet)).toEqual(['Mum']);
});

test('the later edit wins even if it arrives first', async () => {
  await saveContact(phone, 'a', 'Earlier');
  server.clock.advance(MINUTE_MS);
  await saveContact(tablet, 'a', 'Later');
  await syncInOrder(tablet, phone, tablet);
  expect([await listNames(phone), await listNames(tablet)]).toEqual([['Later'], ['Later']]);
});

test('a deletion leaves a tombstone with no content', async () => {
  await saveContact(phone, 'a', 'Mum');
  await syncInOrder(phone);
  await saveContact(phone, 'a', null);
  await syncInOrder(phone);
  expect(await server.store.find(recordsTable, { ownerId: account.id, id: 'a' })).toMatchObject([
    { data: null },
  ]);
});

test('a clock that is a year ahead does not override later edits', async () => {
  phone.device.clock.advance(365 * DAY_MS);
  await saveContact(phone, 'a', 'From the future');
  await syncInOrder(phone);
  server.clock.advance(MINUTE_MS);
  await saveContact(tablet, 'a', 'Later');
  await syncInOrder(tablet, phone);
  expect(await listNames(phone)).toEqual(['Later']);
});

test('a clock that is a year behind loses no edit', async () => {
  await saveContact(tablet, 'a', 'Earlier');
  await syncInOrder(tablet, phone);
  phone.device.clock.advance(-365 * DAY_MS);
  await saveContact(phone, 'a', 'Later');
  await syncInOrder(phone, tablet);
  expect(await listNames(tablet)).toEqual(['Later']);
});

test('a revision stamped a year ahead takes effect now', async () => {
  phone.device.clock.advance(365 * DAY_MS);
  await phone.writeEdits([
    { entity: 'routine', id: 'r', data: { name: 'Morning', days: [1], active: true } },
  ]);
  await syncInOrder(phone, tablet);
  const [revision] = await tablet.reader.list('routineRevision');
  expect(revision.at).toBeLessThanOrEqual(server.clock.now());
});

test('a change that can never succeed is listed and blocks nothing', async () => {
  await phone.writeEdits([buildContactEdit('bad', 'Bad'), buildContactEdit('good', 'Good')]);
  await phone.database.execute("UPDATE records SET data = '{}' WHERE id = 'bad'");
  await syncInOrder(phone, tablet);
  expect(await listNames(tablet)).toEqual(['Good']);
  expect(await listUnsentRecords(phone.database)).toMatchObject([
    { id: 'bad', syncState: 'invalid' },
  ]);
});

test('one unreadable record of 200 is kept aside and the rest are read', async () => {
  await saveContacts(phone, 200);
  await phone.database.execute("UPDATE records SET data = '{broken' WHERE id = 'c7'");
  await syncInOrder(phone);
  expect(await listNames(phone)).toHaveLength(199);
  expect(await phone.database.execute("SELECT data FROM records WHERE id = 'c7'")).toEqual([
    { data: '{broken' },
  ]);
});

test('a backlog of several pages arrives whole', async () => {
  await saveContacts(phone, 4500);
  await syncInOrder(phone, tablet);
  expect(await listNames(tablet)).toHaveLength(4500);
});

test('an edit outlives an expired session, and another user never sees it', async () => {
  await saveContact(phone, 'a', 'Mum');
  await server.store.remove(sessionsTable, { accountId: account.id });
  expect(await phone.sync.syncNow()).toBe('sessionExpired');

  const otherUser = await signInTestClient(server, await createTestAccount(server), phone.device);
  expect(await listNames(otherUser)).toEqual([]);

  phone = await signInTestClient(server, account, phone.device);
  tablet = await signInTestClient(server, account);
  await syncInOrder(phone, tablet);
  expect(await listNames(tablet)).toEqual(['Mum']);
});

test('signing out erases the device database', async () => {
  await saveContact(phone, 'a', 'Mum');
  await phone.manager.endSession();
  expect(phone.device.databases.files.get('account-0').serialize().includes('Mum')).toBe(false);
});

test('after a restore a device uploads what the server lost, even if others have written since', async () => {
  await syncInOrder(phone, tablet);
  const tables = [peopleTable, checkpointsTable, recordsTable];
  const filters = [{ id: account.id }, { ownerId: account.id }, { ownerId: account.id }];
  const backup = await Promise.all(
    tables.map((table, index) => server.store.find(table, filters[index])),
  );
  await saveContact(phone, 'a', 'Lost');
  await syncInOrder(phone);

  for (const [index, table] of tables.entries()) {
    await server.store.remove(table, filters[index]);
    await server.store.put(table, backup[index]);
  }
  await tablet.writeEdits([buildContactEdit('b', 'New 1'), buildContactEdit('c', 'New 2')]);
  await syncInOrder(tablet, phone, tablet);

  expect(await listNames(tablet)).toEqual(['Lost', 'New 1', 'New 2']);
  expect(await listNames(phone)).toEqual(['Lost', 'New 1', 'New 2']);
});

test('a read by id returns that record alone', async () => {
  const owner = await createTestAccount(server);
  const data = { name: 'Mum', phone: '555', order: 0 };
  await owner.writeEdits(['a', 'b'].map((id) => ({ entity: 'crisisContact', id, data })));
  const input = { ownerId: owner.id, entity: 'crisisContact', range: {}, id: 'b' };
  expect((await owner.callApi('readRecords', input)).records).toMatchObject([{ id: 'b' }]);
});
