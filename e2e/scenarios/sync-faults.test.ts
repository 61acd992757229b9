import { recordZoneChange } from '@steady/app/data/session/record-zone-change';
import { createProfile } from '@steady/app/data/profiles/create-profile';
import { createLinkedSubject } from '@steady/app/data/subject/subject';
import { listUnsentRecords } from '@steady/app/data/sync/outbox';
import { grantPermissions } from '@steady/app/features/circle/grant-access';
import { queuePermissionRevocation } from '@steady/app/features/circle/reduce-access';
import { createFakeDevice } from '@steady/dev/device/fake-device';
import { VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { launchTestClient, signInTestClient } from '@steady/dev/testing/test-client';
import { buildZoneTimeline, getValueAt } from '@steady/domain/schedule/timeline';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@steady/domain/time/clock';
import { careLinksTable } from '@steady/server/access/care-links-table';
import { beforeEach, expect, test } from 'vitest';
import { listNames, saveContact, saveContacts, syncInOrder } from '../support/contact-edits';
import { captureRequests, interceptRequests } from '../support/intercept-requests';
import { startFileServer } from '../support/scenario-server';

const YEAR_MS = 365 * DAY_MS;

const server = await startFileServer();
let account;
let phone;
let clockErrorMs;

beforeEach(async () => {
  account = await createTestAccount(server);
  clockErrorMs = 0;
  const clock = { now: () => server.clock.now() + clockErrorMs };
  const device = createFakeDevice({ apiUrl: server.url, clock, platform: 'ios' });
  phone = await signInTestClient(server, account, device);
});

test('a change that makes the server refuse the whole request blocks no other', async () => {
  await saveContact(phone, 'not an id', 'Invalid');
  await saveContacts(phone, 9);
  await syncInOrder(phone);
  expect(await listUnsentRecords(phone.database)).toMatchObject([
    { id: 'not an id', syncState: 'invalid' },
  ]);
});

test('a server that refuses every request marks no change as invalid', async () => {
  await saveContacts(phone, 2);
  interceptRequests(phone, 'syncRecords', () =>
    Response.json({ code: 'invalidInput', message: '' }, { status: 400 }),
  );
  expect(await phone.sync.syncNow()).toBe('failed');
  expect(await listUnsentRecords(phone.database)).toMatchObject([
    { syncState: 'pending' },
    { syncState: 'pending' },
  ]);
});

test('a backlog that is too large for a proxy goes in smaller requests', async () => {
  await saveContacts(phone, 40);
  interceptRequests(phone, 'syncRecords', ({ input, forwardRequest }) =>
    input.changes.length > 10 ? new Response('Too large', { status: 413 }) : forwardRequest(),
  );
  for (let retryCount = 0; retryCount < 8; retryCount += 1) await phone.sync.syncNow();
  expect(await listUnsentRecords(phone.database)).toEqual([]);
});

test("a server error on the account's records does not block a child's", async () => {
  await createProfile(phone.workspace, phone.device, { displayName: 'Leo', language: 'en' });
  interceptRequests(phone, 'syncRecords', ({ input, forwardRequest }) =>
    input.ownerId === account.id ? new Response('', { status: 500 }) : forwardRequest(),
  );
  expect(await phone.sync.syncNow()).toBe('failed');
  expect(await listUnsentRecords(phone.database)).toEqual([]);
});

test('revisions that were stamped a year ahead keep their order', async () => {
  clockErrorMs = YEAR_MS;
  await phone.writeEdits([VITAMIN_EDIT]);
  await phone.writeEdits([{ ...VITAMIN_EDIT, data: { dose: '2 tablets' } }]);
  await syncInOrder(phone);
  const [creation, change] = await phone.reader.list('medicationRevision');
  expect(creation.before).toBeNull();
  expect(creation.at).toBeLessThan(change.at);
});

test.each([
  ['one request', Infinity],
  ['a request each', 1],
])(
  'revisions stamped 9 s and a minute ahead keep their order in %s',
  async (_name, maxChangeCount) => {
    clockErrorMs = 9 * SECOND_MS;
    await phone.writeEdits([VITAMIN_EDIT]);
    clockErrorMs = MINUTE_MS;
    await phone.writeEdits([{ ...VITAMIN_EDIT, data: { name: 'Iron' } }]);
    interceptRequests(phone, 'syncRecords', ({ input, forwardRequest }) =>
      input.changes.length > maxChangeCount ? new Response('', { status: 413 }) : forwardRequest(),
    );

    await expect.poll(phone.sync.syncNow).toBe('synced');

    const revisions = await phone.reader.list('medicationRevision');
    expect(revisions.map(({ after }) => after.name)).toEqual(['Vitamin D', 'Iron']);
  },
);

test('a medication that is added with the clock a year behind has no past', async () => {
  clockErrorMs = -YEAR_MS;
  await phone.writeEdits([VITAMIN_EDIT]);
  const [creation] = await phone.reader.list('medicationRevision');
  expect(creation.at).toBeGreaterThan(server.clock.now() - DAY_MS);
});

test.each([YEAR_MS, -YEAR_MS])('travel takes effect with the clock %i ms off', async (errorMs) => {
  clockErrorMs = errorMs;
  phone.device.system.settings.zone = 'Asia/Tokyo';
  await recordZoneChange(phone.workspace, account.id, phone.device);
  await syncInOrder(phone);
  const zones = buildZoneTimeline(await phone.reader.list('zoneChange'), 'UTC');
  expect(getValueAt(zones, server.clock.now() + MINUTE_MS)).toBe('Asia/Tokyo');
});

test('the return home is recorded although the app was killed just after recording the trip', async () => {
  const { device } = phone;
  await recordZoneChange(phone.workspace, account.id, device);
  // Closing the database fails every later statement, as a kill does.
  phone.records.subscribe(phone.database.close);
  device.system.settings.zone = 'Asia/Tokyo';
  await expect(recordZoneChange(phone.workspace, account.id, device)).rejects.toThrow();

  phone = await launchTestClient(device);
  device.system.settings.zone = 'Europe/Madrid';
  await recordZoneChange(phone.workspace, account.id, device);

  const zones = buildZoneTimeline(await phone.reader.list('zoneChange'), 'UTC');
  expect(zones.map(({ value }) => value)).toEqual(['Europe/Madrid', 'Asia/Tokyo', 'Europe/Madrid']);
});

test('a repeated request whose stamp is no longer in the future replaces no later edit', async () => {
  clockErrorMs = MINUTE_MS;
  await saveContact(phone, 'a', 'Earlier');
  const repeatRequests = await captureRequests(phone, 'syncRecords', () => syncInOrder(phone));
  await saveContact(phone, 'a', 'Later');
  await syncInOrder(phone);

  server.clock.advance(MINUTE_MS);
  await repeatRequests();

  await syncInOrder(phone);
  expect(await listNames(phone)).toEqual(['Later']);
});

test("a caregiver's repeated request does not restore a dose mark that was undone", async () => {
  const caregiver = await createTestAccount(server);
  const { permissions } = await insertCareLink(server, account, caregiver, ['recordDoses']);
  const caregiverPhone = await signInTestClient(server, caregiver);
  const subject = createLinkedSubject(caregiverPhone.workspace, {
    ownerId: account.id,
    permissions,
    basePath: '',
  });
  const data = {
    medicationId: 'vitamin',
    slotId: null,
    date: '2027-06-10',
    status: 'taken',
    at: 0,
  };
  const repeatRequests = await captureRequests(caregiverPhone, 'writeRecords', () =>
    subject.writeEdits([{ entity: 'doseRecord', id: 'dose', data }]),
  );
  await subject.writeEdits([{ entity: 'doseRecord', id: 'dose', data: null }]);

  await repeatRequests();

  expect(await subject.reader.list('doseRecord')).toEqual([]);
});

test('a repeated grant does not restore a permission that was revoked', async () => {
  const link = await insertCareLink(server, account, await createTestAccount(server), []);
  const repeatRequests = await captureRequests(phone, 'grantPermissions', () =>
    grantPermissions(phone.workspace, link, ['health']),
  );
  server.clock.advance(MINUTE_MS);
  await queuePermissionRevocation(phone.workspace, link, 'health');
  await syncInOrder(phone);

  await repeatRequests();

  expect(await server.store.find(careLinksTable, { id: link.id })).toMatchObject([
    { permissions: [] },
  ]);
});

test('a grant applies although the link has changed since the device read it', async () => {
  const link = await insertCareLink(server, account, await createTestAccount(server), []);
  await account.callApi('grantPermissions', { linkId: link.id, permissions: ['emotions'] });
  await grantPermissions(phone.workspace, link, ['health']);
  expect(await server.store.find(careLinksTable, { id: link.id })).toMatchObject([
    { permissions: ['health', 'emotions'] },
  ]);
});
