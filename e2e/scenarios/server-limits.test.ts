import { createTestAccount } from '@steady/dev/testing/test-account';
import { TEST_START_TIME } from '@steady/dev/testing/test-clock';
import { endpoints } from '@steady/domain/api/contract';
import { SIGN_INS_PER_CLIENT } from '@steady/server/accounts/limits';
import { MAX_SOCKETS_PER_ACCOUNT } from '@steady/server/api/register-socket';
import { createRequestLimiter, MAX_REQUESTS_PER_MINUTE } from '@steady/server/api/request-limiter';
import { MAX_RECORDS_PER_READ } from '@steady/server/records/read-records';
import { recordsTable } from '@steady/server/records/tables';
import { beforeEach, describe, expect, test } from 'vitest';
import { addCaregiver, sendTestAlert } from '../support/alerts';
import { getOutcome } from '../support/get-outcome';
import { startFileServer } from '../support/scenario-server';
import { openAccountSocket, openTestSocket } from '../support/test-socket';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;
/** Each server admits this many requests before it consults the shared counter. */
const LOCAL_ALLOWANCE = 100;

// The clock is stopped, so no rate-limit window ends during a test.
const server = await startFileServer({ clock: { now: () => TEST_START_TIME } });
let account;

beforeEach(async () => {
  account = await createTestAccount(server);
});

const repeatCall = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

function exhaustLimitOnOtherServer(subject) {
  const countRequest = createRequestLimiter(server.context);
  return repeatCall(MAX_REQUESTS_PER_MINUTE, () => countRequest(subject));
}

async function postFromAddress(forwardedFor, name, input = {}, headers = {}) {
  const response = await fetch(server.url + endpoints[name].path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor, ...headers },
    body: JSON.stringify(input),
  });
  return (await response.json()).code ?? 'ok';
}

describe('behind a proxy', () => {
  test.each([
    ['addresses in one IPv6 prefix', (index) => `2001:db8:0:${index}::${index}`],
    ['addresses that the client prepends', (index) => `198.51.100.${index}, 192.0.2.1`],
    ['source ports', (index) => `192.0.2.2:${5000 + index}`],
  ])('different %s share one limit', async (_description, buildHeader) => {
    const guessPassword = (index) =>
      postFromAddress(buildHeader(index), 'signIn', { ...account.credentials, password: 'wrong' });
    await repeatCall(SIGN_INS_PER_CLIENT.maxAttempts, guessPassword);
    expect(await guessPassword(99)).toBe('rateLimited');
  });
});

describe('past the limit of an address', () => {
  let addressIndex = 0;
  let address;

  beforeEach(async () => {
    addressIndex += 1;
    address = `203.0.113.${addressIndex}`;
    await exhaustLimitOnOtherServer(address);
    await repeatCall(LOCAL_ALLOWANCE, () => postFromAddress(address, 'getAccount'));
  });

  test.each(['getAccount', 'signUp'])('%s with no token is refused', async (name) => {
    expect(await postFromAddress(address, name)).toBe('rateLimited');
  });

  test('a socket is refused', () =>
    expect(openTestSocket(server, { headers: { 'x-forwarded-for': address } })).rejects.toThrow(
      '429',
    ));

  test('a valid token still works', async () => {
    const headers = { authorization: `Bearer ${account.token}` };
    expect(await postFromAddress(address, 'getAccount', {}, headers)).toBe('ok');
  });
});

test('an account that is past its limit can still send an alert', async () => {
  await exhaustLimitOnOtherServer(account.id);
  expect(
    await repeatCall(LOCAL_ALLOWANCE, () => getOutcome(account.callApi('getMapSettings', {}))),
  ).toContain('rateLimited');
  expect(await getOutcome(sendTestAlert(server, account))).toBe('ok');
});

test('the 101st note in 15 minutes is refused', async () => {
  const { callApi, linkId } = await addCaregiver(server, account, []);
  const sendNote = (index) => callApi('sendNote', { linkId, id: `note${index}`, text: 'Hello' });
  for (let index = 0; index < 100; index += 1) await sendNote(index);
  expect(await getOutcome(sendNote(100))).toBe('rateLimited');
});

describe('sockets', () => {
  test('one more than the limit closes the oldest', async () => {
    const oldest = await openAccountSocket(server, account);
    const others = await repeatCall(MAX_SOCKETS_PER_ACCOUNT, () =>
      openAccountSocket(server, account),
    );
    await oldest.closeCode;
    expect(others.every(({ socket }) => socket.readyState === socket.OPEN)).toBe(true);
  });

  test('an oversized message closes the socket', async () => {
    const { socket, closeCode } = await openTestSocket(server);
    socket.send('x'.repeat(2049));
    expect(await closeCode).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
  });

  test('a second message closes the socket', async () => {
    const { socket, closeCode } = await openAccountSocket(server, account);
    socket.send('{}');
    await expect(closeCode).resolves.toBeTypeOf('number');
  });
});

describe('sizes', () => {
  test.each([
    ['a long array', Array(5001).fill(0)],
    ['many values', Array(50).fill(Array(5000).fill(0))],
  ])('a body with %s is refused before validation', async (_description, changes) => {
    const input = { ownerId: account.id, cursor: null, changes };
    expect(await getOutcome(account.callApi('syncRecords', input))).toBe('tooLarge');
  });

  test('a read of too many records is refused, not truncated', async () => {
    const selection = { ownerId: account.id, entity: 'crisisContact' };
    const stamp = { updatedAt: 0, updatedBy: account.id, deviceId: 'device', sortKey: '9999' };
    const rows = Array.from({ length: MAX_RECORDS_PER_READ + 1 }, (_, version) => ({
      ...selection,
      ...stamp,
      id: `id${version}`,
      version,
      data: {},
    }));
    await server.store.put(recordsTable, rows);
    expect(await getOutcome(account.callApi('readRecords', { ...selection, range: {} }))).toBe(
      'tooLarge',
    );
  });
});

test('the OpenAPI document describes every endpoint', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const operationIds = Object.values(endpoints).map(({ path }) => paths[path].post.operationId);
  expect(operationIds).toEqual(Object.keys(endpoints));
});
