import { createTestAccount } from '@steady/dev/testing/test-account';
import { HAS_POSTGRES, queryDatabase } from '@steady/dev/testing/test-backend';
import { beforeEach, expect, test } from 'vitest';
import { getOutcome } from '../support/get-outcome';
import { startFileServer } from '../support/scenario-server';
import { openTestSocket } from '../support/test-socket';

const SENSITIVE_TEXT = 'Sertraline at 40.4168,-3.7038';
const SENSITIVE_VALUES = /sertraline|40\.4168|3\.7038|@example\.org|2001:db8/i;
const POLL_OPTIONS = { timeout: 20_000 };

let log = '';
const server = await startFileServer({
  logStream: { write: (line) => (log += line) },
  mailer: { send: ({ to }) => Promise.reject(new Error(`451 <${to}> ${SENSITIVE_TEXT}`)) },
});
let account;

beforeEach(async () => {
  log = '';
  account = await createTestAccount(server, { displayName: SENSITIVE_TEXT });
});

function expectCleanLog(expectedText) {
  expect(log).toContain(expectedText);
  expect(log).not.toMatch(SENSITIVE_VALUES);
  for (const secret of [account.id, account.token, account.credentials.password]) {
    expect(log).not.toContain(secret);
  }
}

const writeContact = (phone) =>
  account.writeEdits([
    { entity: 'crisisContact', id: 'contact', data: { name: SENSITIVE_TEXT, phone, order: 0 } },
  ]);

test('a request is logged by its route alone', async () => {
  await writeContact('555');
  expectCleanLog('/api/records/write');
});

test('a refusal is logged by its code alone', async () => {
  await getOutcome(writeContact({ [SENSITIVE_TEXT]: true }));
  expectCleanLog('invalidInput');
});

test.each(['/Sertraline', '/api/openapi.json?lat=40.4168', '/%E0Sertraline'])(
  'the URL %s is not logged',
  async (path) => {
    await (await fetch(server.url + path)).text();
    expectCleanLog('incoming request');
  },
);

test('the URL of a socket is not logged', async () => {
  await (
    await openTestSocket({ url: `${server.url}/api/openapi.json?Sertraline` })
  ).closeCode;
  expectCleanLog('websocket');
});

test.runIf(HAS_POSTGRES)(
  'a PostgreSQL error is logged without the failing row',
  async ({ onTestFinished }) => {
    const alterRecords = (action) =>
      queryDatabase(server.databaseUrl, `alter table records ${action}`);
    await alterRecords("add constraint no_contacts check (entity <> 'crisisContact') not valid");
    onTestFinished(() => alterRecords('drop constraint no_contacts'));
    expect(await getOutcome(writeContact('555'))).toBe('serverError');
    expectCleanLog('"code":"23514"');
  },
);

test('a failed email is logged without its address', async () => {
  await account.callApi('requestEmailVerification', {});
  await expect.poll(() => log, POLL_OPTIONS).toContain('Job failed');
  expectCleanLog('send_email_code');
});

test.runIf(HAS_POSTGRES)("PostgreSQL's job queue stores no error text", async () => {
  await account.callApi('requestEmailVerification', {});
  const sql = 'select distinct last_error from graphile_worker.jobs where last_error is not null';
  await expect
    .poll(() => queryDatabase(server.databaseUrl, sql), POLL_OPTIONS)
    .toEqual([{ last_error: 'Job send_email_code failed' }]);
});

test.each([
  ['message', new Error(SENSITIVE_TEXT)],
  ['cause', new Error('Failed', { cause: new Error(SENSITIVE_TEXT) })],
  ['name and code', Object.assign(new Error(), { name: SENSITIVE_TEXT, code: SENSITIVE_TEXT })],
  ['stack', Object.assign(new Error('Failed'), { stack: `Error: x\n    at ${SENSITIVE_TEXT}` })],
])("an error's %s is dropped, however it is logged", (_field, error) => {
  server.context.log.error(error);
  server.context.log.error({ err: error });
  server.context.log.child({}).error({ err: error }, error.message);
  expectCleanLog('"level":50');
});
