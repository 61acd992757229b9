import { grantPlan } from '@steady/dev/billing/grant-plan';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { createTestAccounts, linkAccounts, requestLink } from '@steady/dev/testing/test-links';
import { DAY_MS, MINUTE_MS } from '@steady/domain/time/clock';
import { purgeInvites } from '@steady/server/circle/invites';
import { beforeEach, expect, test } from 'vitest';
import { getOutcome } from '../support/get-outcome';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let sam;
let alex;

beforeEach(async () => {
  sam = await createTestAccount(server);
  alex = await createTestAccount(server, { displayName: 'Alex' });
});

const createCode = async () => (await sam.callApi('createInvite', { ownerId: sam.id })).code;
const enterCode = (account, code) => getOutcome(account.callApi('requestLink', { code }));

async function enterWrongCodes(account, count) {
  for (let index = 0; index < count; index++) {
    expect(await enterCode(account, '000000')).toBe('inviteInvalid');
  }
}

test('a code works until its last minute', async () => {
  const code = await createCode();
  server.clock.advance(DAY_MS - MINUTE_MS);
  expect(await enterCode(alex, code)).toBe('ok');
});

test('a code is expired after 24 hours', async () => {
  const code = await createCode();
  server.clock.advance(DAY_MS);
  expect(await enterCode(alex, code)).toBe('inviteExpired');
});

test('a code stays consumed after its request is declined', async () => {
  const code = await createCode();
  await sam.callApi('revokeLink', await alex.callApi('requestLink', { code }));
  expect(await enterCode(alex, code)).toBe('inviteInvalid');
});

test.each(['createInvite', 'cancelInvite'])('%s ends the current code', async (endpoint) => {
  const code = await createCode();
  await sam.callApi(endpoint, { ownerId: sam.id });
  expect(await enterCode(alex, code)).toBe('inviteExpired');
});

test("entering one's own code is refused and does not consume it", async () => {
  const code = await createCode();
  expect(await enterCode(sam, code)).toBe('inviteOwn');
  expect(await enterCode(alex, code)).toBe('ok');
});

test.each([
  ['pending', requestLink],
  ['active', linkAccounts],
])('a second link is refused while the first is %s', async (_status, createLink) => {
  await createLink(sam, alex);
  expect(await enterCode(alex, await createCode())).toBe('alreadyLinked');
});

test('after ten wrong guesses even the right code is refused for 15 minutes', async () => {
  const code = await createCode();
  await enterWrongCodes(alex, 10);
  expect(await enterCode(alex, code)).toBe('rateLimited');

  server.clock.advance(15 * MINUTE_MS);
  expect(await enterCode(alex, code)).toBe('ok');
});

test('a right code does not reset the count of wrong guesses', async () => {
  await enterWrongCodes(alex, 9);
  await requestLink(sam, alex);
  await enterWrongCodes(alex, 1);
  expect(await enterCode(alex, '000000')).toBe('rateLimited');
});

test('a support worker links with 30 people without waiting', async () => {
  for (const recipient of await createTestAccounts(server, 30)) await linkAccounts(recipient, alex);
  expect((await alex.callApi('listLinkedPeople', {})).people).toHaveLength(30);
});

test.each([
  [30, 'inviteExpired'],
  [32, 'inviteInvalid'],
])('after %i days and a purge, a code is answered with %s', async (dayCount, expected) => {
  const code = await createCode();
  server.clock.advance(dayCount * DAY_MS);
  await purgeInvites.run(null, server.context);
  expect(await enterCode(alex, code)).toBe(expected);
});

test('a guardian invites and accepts for the profile that they manage', async () => {
  const guardian = await createTestAccount(server);
  await grantPlan(server, guardian.id, 'family');
  await insertCareLink(server, sam, guardian, [], { isGuardian: true });

  await linkAccounts({ id: sam.id, callApi: guardian.callApi }, alex, ['health']);

  const { people } = await alex.callApi('listLinkedPeople', {});
  expect(people).toMatchObject([{ id: sam.id, permissions: ['health'] }]);
});
