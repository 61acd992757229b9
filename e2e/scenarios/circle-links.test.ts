import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { linkAccounts, requestLink } from '@steady/dev/testing/test-links';
import { HOUR_MS, MINUTE_MS } from '@steady/domain/time/clock';
import { careLinksTable } from '@steady/server/access/care-links-table';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { getOutcome } from '../support/get-outcome';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let sam;
let alex;

beforeEach(async () => {
  sam = await createTestAccount(server);
  alex = await createTestAccount(server, { displayName: 'Alex' });
});

const listCaregiverLinks = async () =>
  (await sam.callApi('syncLinks', { knownLinks: [] })).caregiverLinks;
const getLinkedPerson = () => alex.callApi('getLinkedPerson', { ownerId: sam.id });
const listViews = async (linkId) => (await sam.callApi('listLinkViews', { linkId })).views;
const readRecords = (account, entity, viewAs) =>
  account.callApi('readRecords', { ownerId: sam.id, viewAs, entity, range: {} });
const revokePermission = (linkId, permission) =>
  sam.callApi('revokePermission', { linkId, permission, decidedAt: server.clock.now() });

test("the recipient sees the requester's name and email, with no permission set", async () => {
  await requestLink(sam, alex);
  expect(await listCaregiverLinks()).toMatchObject([
    { status: 'pending', name: 'Alex', email: alex.email, permissions: [] },
  ]);
});

test('a requester receives no data about the recipient', async () => {
  const linkId = await requestLink(sam, alex);
  expect(await alex.callApi('listLinkedPeople', {})).toEqual({
    people: [],
    requests: [{ linkId, createdAt: expect.any(Number) }],
  });
});

test('accepting grants the ticked permissions and what they imply', async () => {
  await linkAccounts(sam, alex, ['routinesEdit']);
  expect((await getLinkedPerson()).person.permissions).toEqual(['routinesView', 'routinesEdit']);
});

test('a withdrawn request cannot be accepted', async () => {
  const linkId = await requestLink(sam, alex);
  await alex.callApi('revokeLink', { linkId });
  expect(await getOutcome(sam.callApi('acceptLink', { linkId, permissions: [] }))).toBe('notFound');
});

test('granting a permission does not activate a pending link', async () => {
  const input = { linkId: await requestLink(sam, alex), permissions: ['health'] };
  expect(await getOutcome(sam.callApi('grantPermissions', input))).toBe('notFound');
});

test('a former caregiver keeps a name for the history, but no email', async () => {
  await alex.callApi('revokeLink', { linkId: await linkAccounts(sam, alex) });
  expect(await listCaregiverLinks()).toMatchObject([
    { status: 'revoked', name: 'Alex', email: '' },
  ]);
});

test('linking again restores no earlier permission', async () => {
  await sam.callApi('revokeLink', { linkId: await linkAccounts(sam, alex, ['health']) });
  await linkAccounts(sam, alex);
  expect((await getLinkedPerson()).person.permissions).toEqual([]);
});

test.each([
  ['crisisAlerts', 'hidden', null],
  ['routinesView', 'visible', expect.any(Number)],
])('with only %s, the time of the last sync is %s', async (permission, _visibility, expected) => {
  await linkAccounts(sam, alex, [permission]);
  expect((await getLinkedPerson()).person.lastSyncAt).toEqual(expected);
});

test.each([
  ['health', ['Jo']],
  ['emotions', []],
])(
  'with %s, the visible names of caregivers who record doses are %j',
  async (permission, names) => {
    await linkAccounts(sam, alex, [permission]);
    const jo = await createTestAccount(server, { displayName: 'Jo' });
    await insertCareLink(server, sam, jo, ['recordDoses']);
    expect((await getLinkedPerson()).authors.map(({ name }) => name)).toEqual(names);
  },
);

test('location granted again starts from the new grant', async () => {
  const linkId = await linkAccounts(sam, alex, ['location']);
  await revokePermission(linkId, 'location');
  server.clock.advance(HOUR_MS);
  const regrantedAt = server.clock.now();

  await sam.callApi('grantPermissions', { linkId, permissions: ['location'] });

  const [link] = await server.store.find(careLinksTable, { id: linkId });
  expect(link.locationGrantedAt).toBeGreaterThanOrEqual(regrantedAt);
});

test("a change to a link signals both sides and the recipient's guardian", async () => {
  const linkId = await linkAccounts(sam, alex, ['health']);
  const guardian = await createTestAccount(server);
  await insertCareLink(server, sam, guardian, [], { isGuardian: true });
  const signaledIds = new Set();
  const onSignal = (accountId) => signaledIds.add(accountId);
  onTestFinished(await server.store.subscribe({ onSignal, onReconnect: () => undefined }));

  await revokePermission(linkId, 'health');

  await expect.poll(() => signaledIds).toEqual(new Set([sam.id, alex.id, guardian.id]));
});

test('the recipient sees when a caregiver last looked at a topic', async () => {
  const linkId = await linkAccounts(sam, alex, ['health', 'emotions']);
  await readRecords(alex, 'medication');
  server.clock.advance(HOUR_MS);
  const readAt = server.clock.now();
  await readRecords(alex, 'appointment');

  const views = await listViews(linkId);
  expect(views).toMatchObject([{ topic: 'health' }]);
  expect(views[0].viewedAt).toBeGreaterThan(readAt - MINUTE_MS);
});

test.each([
  ['a refused read', () => readRecords(alex, 'emotionEntry')],
  ['a read of the time zone', () => readRecords(alex, 'zoneChange')],
  ['"See what they see"', () => readRecords(sam, 'medication', alex.id)],
])('%s does not count as looking', async (_name, read) => {
  const linkId = await linkAccounts(sam, alex, ['health']);
  await read();
  expect(await listViews(linkId)).toEqual([]);
});
