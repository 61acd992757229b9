import { syncCredentialReceipt } from '@steady/app/data/session/credential-receipt';
import { createTestAccount, createTestApiClient } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { accountsTable, sessionsTable } from '@steady/server/accounts/tables';
import { beforeEach, expect, test } from 'vitest';
import { getOutcome } from '../support/get-outcome';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
const NEW_PASSWORD = 'orchard lantern seven';
let account;
let callPublicApi;

beforeEach(async () => {
  account = await createTestAccount(server);
  callPublicApi = createTestApiClient(server.url);
});

/** Resolves to the function that restores the account's rows as they are now. */
async function backUpCredentials() {
  const accounts = await server.store.find(accountsTable, { id: account.id });
  const sessions = await server.store.find(sessionsTable, { accountId: account.id });
  return async () => {
    await server.store.remove(sessionsTable, { accountId: account.id });
    await server.store.put(sessionsTable, sessions);
    await server.store.put(accountsTable, accounts);
  };
}

const changePassword = ({ callApi }) =>
  callApi('changePassword', {
    currentPassword: account.credentials.password,
    newPassword: NEW_PASSWORD,
  });
const getSignInOutcome = (password) =>
  getOutcome(callPublicApi('signIn', { ...account.credentials, password }));
const getSessionOutcome = ({ callApi }) => getOutcome(callApi('getAccount', {}));
const issueReceipt = () => account.callApi('renewCredentialReceipt', { receipt: null });

test('a device ends a restored session again, and keeps one that started since', async () => {
  const phone = await signInTestClient(server, account);
  await syncCredentialReceipt(phone);
  const restoreBackup = await backUpCredentials();
  await account.callApi('signOut', {});
  await syncCredentialReceipt(phone);
  await restoreBackup();
  const tablet = await signInTestClient(server, account);

  await syncCredentialReceipt(phone);

  expect(await Promise.all([account, phone, tablet].map(getSessionOutcome))).toEqual([
    'unauthorized',
    'ok',
    'ok',
  ]);
});

test('a device whose session the backup lacks still restores the newer password', async () => {
  const restoreBackup = await backUpCredentials();
  const phone = await signInTestClient(server, account);
  await changePassword(phone);
  await syncCredentialReceipt(phone);
  await restoreBackup();

  await syncCredentialReceipt(phone);

  expect(await getSignInOutcome(NEW_PASSWORD)).toBe('ok');
});

test('an old receipt does not restore an old password', async () => {
  const input = await issueReceipt();
  await changePassword(account);
  await callPublicApi('applyCredentialReceipt', input);
  expect(await getSignInOutcome(account.credentials.password)).toBe('wrongCredentials');
});

test('an altered receipt changes nothing', async () => {
  const restoreBackup = await backUpCredentials();
  await changePassword(account);
  const { receipt } = await issueReceipt();
  await restoreBackup();
  await callPublicApi('applyCredentialReceipt', { receipt: `${receipt.slice(0, -8)}AAAAAAAA` });
  expect(await getSignInOutcome(NEW_PASSWORD)).toBe('wrongCredentials');
});

test('a receipt does not reveal the password hash', async () => {
  const { receipt } = await issueReceipt();
  const decodedParts = receipt.split('.').map((part) => Buffer.from(part, 'base64url').toString());
  expect(decodedParts.join('')).not.toContain('argon2');
});
