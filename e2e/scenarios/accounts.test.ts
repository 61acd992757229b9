import { readEmailedCode } from '@steady/dev/testing/emailed-code';
import { createTestAccount, createTestApiClient } from '@steady/dev/testing/test-account';
import { DAY_MS, MINUTE_MS } from '@steady/domain/time/clock';
import { accountsTable, emailCodesTable } from '@steady/server/accounts/tables';
import { createRequestLimiter, MAX_REQUESTS_PER_MINUTE } from '@steady/server/api/request-limiter';
import { beforeEach, describe, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
const NEW_PASSWORD = 'orchard lantern seven';
let account;
let callPublicApi;

beforeEach(async () => {
  account = await createTestAccount(server, { language: 'es' });
  callPublicApi = createTestApiClient(server.url);
});

const expectErrorCode = (request, code) => expect(request).rejects.toMatchObject({ code });
const signIn = (overrides) => callPublicApi('signIn', { ...account.credentials, ...overrides });

describe('sign-up and sign-in', () => {
  const signUp = (overrides) =>
    callPublicApi('signUp', {
      ...account.credentials,
      displayName: 'Ana',
      language: 'en',
      zone: 'UTC',
      ...overrides,
    });

  test('the password is stored as an Argon2id hash', async () => {
    const grant = await signUp({ email: 'hashed@example.org' });
    const [{ passwordHash }] = await server.store.find(accountsTable, { id: grant.account.id });
    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  });

  test('the email is matched without case or outer spaces', async () => {
    const grant = await signIn({ email: ` ${account.email.toUpperCase()} ` });
    expect(grant.account.id).toBe(account.id);
  });

  test('a second account with the same email is refused', () =>
    expectErrorCode(signUp({ email: account.email.toUpperCase() }), 'emailTaken'));

  test('a common password is refused', () =>
    expectErrorCode(
      signUp({ email: 'new@example.org', password: 'Password123' }),
      'commonPassword',
    ));

  test.each([{ password: 'wrong' }, { email: 'nobody@example.org' }])(
    'sign-in with %j gets the same answer',
    (overrides) => expectErrorCode(signIn(overrides), 'wrongCredentials'),
  );

  test('guessing is limited for the guesser and not for the owner', async () => {
    for (let attempt = 0; attempt < 10; attempt += 1)
      await expectErrorCode(signIn({ password: 'wrong' }), 'wrongCredentials');
    await expectErrorCode(signIn(), 'rateLimited');
    await expect(
      createTestApiClient(server.url)('signIn', account.credentials),
    ).resolves.toHaveProperty('token');
  });
});

describe('sessions', () => {
  test('a token with a changed signature is refused', () =>
    expectErrorCode(
      createTestApiClient(server.url, `${account.token.slice(0, -8)}AAAAAAAA`)('getAccount', {}),
      'unauthorized',
    ));

  test('one device can end the session of another', async () => {
    const callOtherDevice = createTestApiClient(server.url, (await signIn()).token);
    const { sessions } = await account.callApi('getAccount', {});
    await account.callApi('endSession', {
      sessionId: sessions.find(({ isCurrent }) => !isCurrent).id,
    });
    await expectErrorCode(callOtherDevice('getAccount', {}), 'unauthorized');
  });

  test("a stranger cannot end someone's session", async () => {
    const { sessions } = await account.callApi('getAccount', {});
    await (await createTestAccount(server)).callApi('endSession', { sessionId: sessions[0].id });
    expect((await account.callApi('getAccount', {})).sessions).toHaveLength(1);
  });

  test('a session ends after 90 idle days', () => {
    server.clock.advance(91 * DAY_MS);
    return expectErrorCode(account.callApi('getAccount', {}), 'unauthorized');
  });

  test('changing the password ends only the other sessions', async () => {
    await signIn();
    await account.callApi('changePassword', {
      currentPassword: account.credentials.password,
      newPassword: NEW_PASSWORD,
    });
    expect((await account.callApi('getAccount', {})).sessions).toMatchObject([{ isCurrent: true }]);
  });

  test("two servers share one account's request limit", async () => {
    const context = { ...server.context, clock: { now: () => 0 } };
    const limiters = [createRequestLimiter(context), createRequestLimiter(context)];
    for (let index = 0; index < MAX_REQUESTS_PER_MINUTE; index += 1)
      await limiters[index % 2](account.id);
    const excess = (async () => {
      for (let index = 0; index < 200; index += 1) await limiters[index % 2](account.id);
    })();
    await expectErrorCode(excess, 'rateLimited');
  });
});

describe('emailed codes', () => {
  async function requestResetCode() {
    await callPublicApi('requestPasswordReset', { email: account.email });
    return readEmailedCode(server, account.email);
  }
  const resetPassword = (code) =>
    callPublicApi('resetPassword', { ...account.credentials, password: NEW_PASSWORD, code });

  test('a code verifies the address', async () => {
    await account.callApi('requestEmailVerification', {});
    await account.callApi('verifyEmail', { code: await readEmailedCode(server, account.email) });
    expect(await account.callApi('getAccount', {})).toMatchObject({ isEmailVerified: true });
  });

  test("the email is in the receiver's language", async () => {
    await requestResetCode();
    expect(server.mailbox.messages.at(-1).subject).toBe(
      'Tu código para crear una contraseña nueva',
    );
  });

  test('only a hash of the code is stored', async () => {
    const code = await requestResetCode();
    const rows = await server.store.find(emailCodesTable, { personId: account.id });
    expect(JSON.stringify(rows[0])).not.toContain(code.replace(' ', ''));
  });

  test('a reset sets the password and ends every session', async () => {
    await resetPassword(await requestResetCode());
    await expectErrorCode(account.callApi('getAccount', {}), 'unauthorized');
    await expect(signIn({ password: NEW_PASSWORD })).resolves.toHaveProperty('token');
  });

  test('a code works once', async () => {
    const code = await requestResetCode();
    await resetPassword(code);
    await expectErrorCode(resetPassword(code), 'wrongEmailCode');
  });

  test('a code expires after 15 minutes', async () => {
    const code = await requestResetCode();
    server.clock.advance(15 * MINUTE_MS);
    await expectErrorCode(resetPassword(code), 'wrongEmailCode');
  });

  test('five wrong attempts invalidate the code', async () => {
    const code = await requestResetCode();
    for (let attempt = 0; attempt < 5; attempt += 1)
      await expectErrorCode(resetPassword('1'), 'wrongEmailCode');
    await expectErrorCode(resetPassword(code), 'wrongEmailCode');
  });

  test('a verification code does not reset the password', async () => {
    await account.callApi('requestEmailVerification', {});
    await expectErrorCode(
      resetPassword(await readEmailedCode(server, account.email)),
      'wrongEmailCode',
    );
  });

  test('an unknown address gets the same answer and no email', async () => {
    expect(await callPublicApi('requestPasswordReset', { email: 'nobody@example.org' })).toEqual(
      {},
    );
    await expect(readEmailedCode(server, 'nobody@example.org')).rejects.toThrow('No email');
  });
});
