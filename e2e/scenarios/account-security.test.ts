import { readEmailedCode } from '@steady/dev/testing/emailed-code';
import { createTestAccount, createTestApiClient } from '@steady/dev/testing/test-account';
import { requestLink } from '@steady/dev/testing/test-links';
import { MAX_SESSIONS_PER_ACCOUNT } from '@steady/server/accounts/sign-in';
import { accountsTable, sessionsTable } from '@steady/server/accounts/tables';
import { beforeEach, describe, expect, test } from 'vitest';
import { listNotificationEmails } from '../support/alerts';
import { getOutcome } from '../support/get-outcome';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
const NEW_PASSWORD = 'orchard lantern seven';
let account;
let callPublicApi;

beforeEach(async () => {
  account = await createTestAccount(server, { language: 'es' });
  callPublicApi = createTestApiClient(server.url);
});

const changePassword = (newPassword = NEW_PASSWORD) =>
  account.callApi('changePassword', { currentPassword: account.credentials.password, newPassword });
const resetPassword = (code) =>
  callPublicApi('resetPassword', { ...account.credentials, password: NEW_PASSWORD, code });

async function requestResetCode() {
  await callPublicApi('requestPasswordReset', { email: account.email });
  return readEmailedCode(server, account.email);
}

describe('a new password', () => {
  const NOTICE = { subject: 'Se cambió tu contraseña de Steady' };

  test('is announced by email after a change', async () => {
    await server.store.update(accountsTable, { id: account.id }, { isEmailVerified: true });
    await changePassword();
    expect(await listNotificationEmails(server, account)).toMatchObject([NOTICE]);
  });

  test('is announced by email after a reset', async () => {
    await resetPassword(await requestResetCode());
    expect(await listNotificationEmails(server, account)).toMatchObject([NOTICE]);
  });

  test('is not announced to an unverified address', async () => {
    await changePassword();
    expect(await listNotificationEmails(server, account)).toEqual([]);
  });

  test('voids an unused reset code', async () => {
    const code = await requestResetCode();
    await changePassword();
    expect(await getOutcome(resetPassword(code))).toBe('wrongEmailCode');
  });

  test('is set by only one of two concurrent changes', async () => {
    const changes = [changePassword(), changePassword('river pencil orange')];
    const outcomes = await Promise.all(changes.map(getOutcome));
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
  });

  test.each([
    ['Steady2027!', 'commonPassword'],
    ['autism support routine', 'commonPassword'],
    ['steady orchard lantern', 'ok'],
  ])('%s gets the answer %s', async (password, expected) => {
    expect(await getOutcome(changePassword(password))).toBe(expected);
  });

  test('cannot be the email address', async () => {
    expect(await getOutcome(changePassword(account.email))).toBe('commonPassword');
  });
});

test('a sign-in past the session limit ends the session that was idle longest', async () => {
  const now = server.clock.now();
  const sessions = Array.from({ length: MAX_SESSIONS_PER_ACCOUNT - 1 }, (_, index) => ({
    id: `session${index}`,
    accountId: account.id,
    deviceName: '',
    createdAt: now,
    lastSeenAt: now + 1,
  }));
  await server.store.put(sessionsTable, sessions);
  await callPublicApi('signIn', account.credentials);
  expect(await getOutcome(account.callApi('getAccount', {}))).toBe('unauthorized');
});

describe("a requester's export", () => {
  let recipient;
  let linkId;

  beforeEach(async () => {
    recipient = await createTestAccount(server);
    linkId = await requestLink(recipient, account);
  });

  const exportAsText = async () => JSON.stringify(await account.callApi('exportServerData', {}));

  test('does not name the recipient while pending', async () => {
    expect(await exportAsText()).not.toContain(recipient.id);
  });

  test('does not name the recipient once declined', async () => {
    await recipient.callApi('revokeLink', { linkId });
    expect(await exportAsText()).not.toContain(recipient.id);
  });

  test('names the recipient once accepted', async () => {
    await recipient.callApi('acceptLink', { linkId, permissions: [] });
    expect(await exportAsText()).toContain(recipient.id);
  });
});
