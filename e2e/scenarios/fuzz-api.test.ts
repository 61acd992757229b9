import { randomUUID } from 'node:crypto';
import { grantPlan } from '@steady/dev/billing/grant-plan';
import { createTestAccount, createTestApiClient } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { createTestProfile } from '@steady/dev/testing/test-profile';
import { PERMISSIONS } from '@steady/domain/access/permissions';
import { endpoints } from '@steady/domain/api/contract';
import { ENTITY_NAMES, getEntity } from '@steady/domain/entities/registry';
import { DAY_MS } from '@steady/domain/time/clock';
import { jobs } from '@steady/server/registry';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { addCaregiver, sendTestAlert } from '../support/alerts';
import {
  BAD_VALUES,
  buildEdgeArbitrary,
  buildMutatedJson,
  getFuzzOptions,
} from '../support/fuzzing';
import { getOutcome } from '../support/get-outcome';
import { startFileServer } from '../support/scenario-server';
import { openTestSocket } from '../support/test-socket';
import { SAMPLE_IMAGE } from './permission-matrix/entity-cases';

const WARNING_LOG_LEVEL = 40;
/** The client reports a response that breaks the contract as `unavailable`. */
const FAILURE_OUTCOMES = ['serverError', 'unavailable', 'timeout', 'offline'];

const loggedErrors = [];
const server = await startFileServer({
  logStream: {
    write: (line) => JSON.parse(line).level >= WARNING_LOG_LEVEL && loggedErrors.push(line),
  },
});

afterEach(async () => {
  await server.drainJobs();
  expect(loggedErrors.splice(0)).toEqual([]);
});

/** Linked accounts, and their real ids as hints, so that requests get past the access checks. */
async function createFixture() {
  const owner = await createTestAccount(server);
  const caregiver = await addCaregiver(server, owner, [...PERMISSIONS]);
  const profile = await createTestProfile(owner);
  const alert = await sendTestAlert(server, owner);
  await grantPlan(server.context, owner.id, 'family');
  const hints = {
    now: server.clock.now(),
    ownerId: [owner.id, owner.id, profile.id, randomUUID()],
    viewAs: [undefined, caregiver.id],
    memberId: [caregiver.id, owner.id, profile.id],
    linkId: [caregiver.linkId, 'constructor'],
    id: ['self', '__proto__', alert.id, caregiver.linkId],
    email: [owner.email, `${randomUUID()}@example.org`],
    password: [owner.credentials.password, 'nul \0 and \uD83D'],
    zone: ['Europe/Madrid', 'Pacific/Kiritimati', 'etc/gmt+12', '+05:45'],
    dataUri: [SAMPLE_IMAGE, SAMPLE_IMAGE.slice(0, 62)],
  };
  return { owner, caregiver, hints };
}

async function expectHandled(callApi, name, input) {
  const outcome = await getOutcome(callApi(name, input));
  expect(FAILURE_OUTCOMES, `${name} ${JSON.stringify(input)}`).not.toContain(outcome);
}

test.each(Object.entries(endpoints))('%s handles generated input', async (name, endpoint) => {
  const { owner, caregiver, hints } = await createFixture();
  const edgeInput = buildEdgeArbitrary(endpoint.input, hints);
  const inputs = fc.sample(
    fc.oneof(edgeInput, edgeInput.chain(buildMutatedJson)),
    getFuzzOptions(10),
  );
  const distinctInputs = new Map(inputs.map((input) => [JSON.stringify(input), input])).values();
  for (const input of distinctInputs) {
    const callers = endpoint.isPublic
      ? [createTestApiClient(server.url)]
      : [owner.callApi, caregiver.callApi];
    for (const callApi of callers) await expectHandled(callApi, name, input);
  }
});

test.each([
  ['truncated JSON', 'application/json', '{"ownerId":'],
  ['an empty body', 'application/json', ''],
  ['invalid UTF-8', 'application/json', new Uint8Array([0x22, 0xff, 0xfe])],
  [
    '20,000 levels of nesting',
    'application/json',
    `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
  ],
  ['another content type', 'application/xml', '<a/>'],
])('every endpoint refuses %s', async (_description, contentType, body) => {
  const { token } = await createTestAccount(server);
  const headers = { 'content-type': contentType, authorization: `Bearer ${token}` };
  for (const { path } of Object.values(endpoints)) {
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    expect((await response.json()).code, path).toMatch(/^(invalidInput|tooLarge)$/);
  }
});

test.each(fc.sample(fc.nat(), getFuzzOptions(4)))(
  'stored edge-case records break no read and no job (seed %i)',
  async (seed) => {
    const { owner, caregiver, hints } = await createFixture();
    const ownerId = owner.id;
    await caregiver.callApi('setDoseWatch', { linkId: caregiver.linkId, isEnabled: true });
    const references = { recordId: ['self'], routineId: ['self'], medicationId: ['self'] };
    const stamp = { updatedAt: hints.now, updatedBy: ownerId, deviceId: 'device', sortKey: '' };
    for (const entity of ENTITY_NAMES) {
      const arbitrary = buildEdgeArbitrary(getEntity(entity).schema, { ...hints, ...references });
      const changes = fc
        .sample(arbitrary, { seed, numRuns: 6 })
        .map((data, index) => ({ ...stamp, entity, id: index ? `id${index}` : 'self', data }));
      await owner.callApi('syncRecords', { ownerId, cursor: null, changes });
    }

    server.clock.advance(DAY_MS);
    for (const job of jobs) if (job.intervalMinutes) await job.run({}, server.context);
    const fields = { ownerId, id: randomUUID(), need: null, pressedAt: hints.now, limit: 500 };
    const input = { ...fields, lastDate: '2027-06-10', dayCount: 30, imageId: 'self' };
    for (const name of ['sendAlert', 'getSentAlert', 'getChatQuota', 'exportServerData']) {
      await owner.callApi(name, input);
    }
    for (const name of ['listUpdates', 'listInbox', 'readActivityDays', 'downloadImage']) {
      await caregiver.callApi(name, input);
    }
    await caregiver.callApi('sendNote', { linkId: caregiver.linkId, id: 'note', text: 'Hello' });
    expect((await owner.callApi('listInbox', {})).messages).not.toEqual([]);
  },
);

test('no value in an unknown field blocks the records behind it in the outbox', async () => {
  const account = await createTestAccount(server);
  const phone = await signInTestClient(server, account);
  const saveContact = (id, unknownField) =>
    phone.writeEdits([
      { entity: 'crisisContact', id, data: { name: 'Mum', phone: '555', order: 0, unknownField } },
    ]);
  for (const value of [...BAD_VALUES, Array(6000).fill(0)]) await saveContact(randomUUID(), value);
  await saveContact('last', null);

  await expect.poll(phone.sync.syncNow, { timeout: 30_000 }).toBe('synced');

  const input = { ownerId: account.id, entity: 'crisisContact', range: {} };
  const { records } = await account.callApi('readRecords', input);
  expect(records.map(({ id }) => id)).toContain('last');
});

test('a caregiver whose zone is a fixed offset receives an alert', async () => {
  const { caregiver } = await createFixture();
  const data = { zone: '+05:45', from: server.clock.now() };
  await caregiver.writeEdits([{ entity: 'zoneChange', id: 'zone', data }]);
  expect((await caregiver.callApi('listInbox', {})).messages).toHaveLength(1);
});

test('the socket closes on any first message that is no valid hello', async () => {
  const message = fc.oneof(
    buildMutatedJson({ token: 'a.b.c' }).map((value) => JSON.stringify(value) ?? ''),
    fc.string({ unit: 'binary' }),
    fc.uint8Array(),
  );
  await fc.assert(
    fc.asyncProperty(message, fc.boolean(), async (data, binary) => {
      const { socket, signals, closeCode } = await openTestSocket(server);
      socket.send(data, { binary });
      await closeCode;
      expect(signals).toEqual([]);
    }),
    getFuzzOptions(60),
  );
});
