import { randomUUID } from 'node:crypto';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { DAY_MS } from '@steady/domain/time/clock';
import { accountsTable } from '@steady/server/accounts/tables';
import { beforeEach, expect, test } from 'vitest';
import {
  addCaregiver,
  listInbox,
  listInboxTitles,
  listNotificationEmails,
  sendTestAlert,
} from '../support/alerts';
import { buildPreferencesEdit } from '../support/reminder-edits';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let sam;
let ana;

beforeEach(async () => {
  server.clock.setTime('2027-06-10T07:00+02:00');
  sam = await createTestAccount(server);
  ana = await addCaregiver(server, sam, ['crisisAlerts']);
});

const listOpenAlerts = async (account) => (await account.callApi('listOpenAlerts', {})).alerts;
const listDeliveries = async () =>
  (await sam.callApi('getSentAlert', { ownerId: sam.id })).alert.deliveries;
const getReachProblem = async () =>
  (await ana.callApi('getAlertReach', { ownerId: ana.id })).problem;

test('a caregiver without the permission receives nothing', async () => {
  const other = await addCaregiver(server, sam, ['health', 'supportDetails']);
  const { id } = await sendTestAlert(server, sam);
  expect(await listInbox(other)).toEqual([]);
  expect(await listOpenAlerts(other)).toEqual([]);
  expect(await listNotificationEmails(server, other)).toEqual([]);
  await expect(other.callApi('readAlert', { id })).rejects.toMatchObject({ code: 'notFound' });
});

test('a guardian receives an alert with no permission ticked', async () => {
  const guardian = await createTestAccount(server);
  await insertCareLink(server, sam, guardian, [], { isGuardian: true });
  await sendTestAlert(server, sam);
  expect(await listInboxTitles(guardian)).toEqual(['Sam needs help']);
});

test("a caregiver cannot send an alert in the recipient's name", async () => {
  await expect(sendTestAlert(server, ana, { ownerId: sam.id })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("an account cannot end someone else's alert by its id", async () => {
  const { id } = await sendTestAlert(server, sam);
  await expect(ana.callApi('resolveAlert', { id, ownerId: ana.id })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('simultaneous retries of one alert make one message and one email', async () => {
  const id = randomUUID();
  await Promise.all(Array.from({ length: 5 }, () => sendTestAlert(server, sam, { id })));
  expect(await listInboxTitles(ana)).toEqual(['Sam needs help']);
  expect(await listNotificationEmails(server, ana)).toHaveLength(1);
});

test('a message stays in the inbox until its own receiver acknowledges it', async () => {
  await sendTestAlert(server, sam);
  const ids = (await listInbox(ana)).map(({ payload }) => payload.messageId);
  await sam.callApi('acknowledgeMessages', { ids });
  expect(await listInbox(ana)).toHaveLength(1);
  await ana.callApi('acknowledgeMessages', { ids });
  expect(await listInbox(ana)).toEqual([]);
});

test('a queued message takes the language that its receiver has when reading', async () => {
  await sendTestAlert(server, sam);
  await ana.writeEdits([buildPreferencesEdit({ language: 'es' })]);
  expect(await listInboxTitles(ana)).toEqual(['Sam necesita ayuda']);
});

test('removing the permission withdraws an alert that is already queued', async () => {
  const { id } = await sendTestAlert(server, sam);
  await sam.callApi('revokePermission', {
    linkId: ana.linkId,
    permission: 'crisisAlerts',
    decidedAt: server.clock.now(),
  });
  expect(await listInbox(ana)).toEqual([]);
  expect(await listOpenAlerts(ana)).toEqual([]);
  await expect(ana.callApi('readAlert', { id })).rejects.toMatchObject({ code: 'notFound' });
});

test('an alert counts as seen only once it is opened', async () => {
  const { id } = await sendTestAlert(server, sam);
  await Promise.all([listInbox(ana), listOpenAlerts(ana)]);
  expect(await listDeliveries()).toMatchObject([{ name: 'Ana', seenAt: null }]);
  await ana.callApi('readAlert', { id });
  expect(await listDeliveries()).toMatchObject([{ seenAt: expect.any(Number) }]);
});

test('an answer reaches the sender without sound', async () => {
  const { id } = await sendTestAlert(server, sam);
  await ana.callApi('answerAlert', { id, response: 'comingIn10' });
  expect(await listDeliveries()).toMatchObject([{ response: 'comingIn10' }]);
  expect(await listInbox(sam)).toMatchObject([
    { title: 'Ana answered the alert', isUrgent: false },
  ]);
});

test('a late alert names the day and time of the press', async () => {
  await sendTestAlert(server, sam, { pressedAt: Date.parse('2027-06-09T22:15+02:00') });
  expect((await listInbox(ana))[0].body).toMatch(/Jun 9, 2027.*10:15/);
});

test('a send that arrives after its cancellation alerts nobody', async () => {
  const id = randomUUID();
  await sam.callApi('resolveAlert', { id, ownerId: sam.id });
  await sendTestAlert(server, sam, { id });
  expect(await listInbox(ana)).toEqual([]);
});

test('"I\'m OK now" also ends the earlier alerts', async () => {
  await sendTestAlert(server, sam);
  await sam.callApi('resolveAlert', await sendTestAlert(server, sam));
  expect(await listOpenAlerts(ana)).toEqual([]);
});

test('ending an old alert leaves a newer one open, and says nothing of being OK', async () => {
  const older = await sendTestAlert(server, sam);
  server.clock.advance(1000);
  const newer = await sendTestAlert(server, sam);
  await sam.callApi('resolveAlert', older);
  expect(await listOpenAlerts(ana)).toMatchObject([{ id: newer.id }]);
  expect(await listInboxTitles(ana)).not.toContain('Sam is OK now');
});

test('an unseen alert is still open days later', async () => {
  await sendTestAlert(server, sam);
  server.clock.advance(3 * DAY_MS);
  expect(await listOpenAlerts(ana)).toHaveLength(1);
});

test.each([
  [{}, { shouldNotify: true, emailCount: 1, problem: null }],
  [{ pushOn: false }, { shouldNotify: true, emailCount: 1, problem: null }],
  [{ emailOn: false }, { shouldNotify: true, emailCount: 0, problem: 'emailOff' }],
  [{ alertsOn: false }, { shouldNotify: false, emailCount: 0, problem: 'alertsOff' }],
])('with the settings %o, an alert has %o', async (preferences, expected) => {
  await ana.writeEdits([buildPreferencesEdit(preferences)]);
  await sendTestAlert(server, sam);
  expect({
    shouldNotify: (await listInbox(ana))[0].shouldNotify,
    emailCount: (await listNotificationEmails(server, ana)).length,
    problem: await getReachProblem(),
  }).toEqual(expected);
});

test('an unverified address gets no email, and both people are notified', async () => {
  await server.store.update(accountsTable, { id: ana.id }, { isEmailVerified: false });
  await sendTestAlert(server, sam);
  expect(await listNotificationEmails(server, ana)).toEqual([]);
  expect(await getReachProblem()).toBe('emailUnverified');
  expect(await listDeliveries()).toMatchObject([{ isReachable: false }]);
});

test('an answer to the first alert shows after "Alert again"', async () => {
  const { id } = await sendTestAlert(server, sam);
  await sendTestAlert(server, sam);
  await ana.callApi('answerAlert', { id, response: 'comingNow' });
  expect(await listDeliveries()).toMatchObject([{ response: 'comingNow' }]);
});
