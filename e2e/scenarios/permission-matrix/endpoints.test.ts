import { grantPlan } from '@steady/dev/billing/grant-plan';
import {
  createTestAccount,
  createTestApiClient,
  insertCareLink,
} from '@steady/dev/testing/test-account';
import { requestLink } from '@steady/dev/testing/test-links';
import { endpoints } from '@steady/domain/api/contract';
import { describe, expect, test } from 'vitest';
import { getOutcome } from '../../support/get-outcome';
import { startFileServer } from '../../support/scenario-server';
import { createActors, FULL_ACCESS, PERMISSION_NAMES } from './actors';
import {
  ALERT,
  GUARDIAN_ENDPOINTS,
  LINK_ENDPOINTS,
  OWN_ACCOUNT_ENDPOINTS,
  OWNER_ENDPOINTS,
  PUBLIC_ENDPOINTS,
  SEPARATELY_TESTED_ENDPOINTS,
  VIEW_AS_ENDPOINTS,
} from './endpoint-cases';
import { SAMPLE_IMAGE, SAMPLE_TIME, SAMPLES } from './entity-cases';

const server = await startFileServer();
const { actors, listAllowed, resetLinks } = await createActors(server);
const { owner, allPermissions } = actors;
const ownerId = owner.id;
const otherCaregiver = await createTestAccount(server);
server.clock.setTime(new Date(SAMPLE_TIME).toISOString());
for (const planId of ['family', 'tenSeats', 'tenSeats']) await grantPlan(server, ownerId, planId);
await owner.writeEdits([{ entity: 'emotionEntry', id: 'self', data: SAMPLES.emotionEntry }]);
await owner.callApi('uploadImage', { ownerId, imageId: 'unused', dataUri: SAMPLE_IMAGE });
await owner.callApi('sendAlert', { ownerId, ...ALERT });

const ENDPOINT_NAMES = Object.keys(endpoints).sort();

test('the matrix lists every endpoint', () => {
  const listedNames = [
    ...PUBLIC_ENDPOINTS,
    ...OWN_ACCOUNT_ENDPOINTS,
    ...SEPARATELY_TESTED_ENDPOINTS,
    ...GUARDIAN_ENDPOINTS,
    ...Object.keys(OWNER_ENDPOINTS),
    ...Object.keys(LINK_ENDPOINTS),
  ];
  expect(listedNames.sort()).toEqual(ENDPOINT_NAMES);
});

test('the matrix lists every endpoint that takes viewAs', () => {
  const names = ENDPOINT_NAMES.filter((name) => 'viewAs' in endpoints[name].input.shape);
  expect(VIEW_AS_ENDPOINTS).toEqual(names);
});

test('only the public endpoints are reached without a session', async () => {
  const callApi = createTestApiClient(server.url);
  const reachedNames = [];
  for (const name of ENDPOINT_NAMES) {
    if ((await getOutcome(callApi(name, {}))) !== 'unauthorized') reachedNames.push(name);
  }
  expect(reachedNames).toEqual(PUBLIC_ENDPOINTS.toSorted());
});

test.each(Object.entries(OWNER_ENDPOINTS))('who may use %s', async (name, endpointCase) => {
  const { allowed, input, hasData = () => true } = endpointCase;
  const attemptAccess = async (actor) =>
    hasData(await actor.callApi(name, { ownerId, ...input }), ownerId);
  expect(await listAllowed(attemptAccess)).toEqual(allowed.toSorted());
});

describe.each(VIEW_AS_ENDPOINTS)('%s with viewAs', (name) => {
  const input = { ownerId, ...OWNER_ENDPOINTS[name].input };

  test("no caregiver reads with another's access", async () => {
    const attemptAccess = (actor) => actor.callApi(name, { ...input, viewAs: allPermissions.id });
    expect(await listAllowed(attemptAccess)).toEqual(FULL_ACCESS.toSorted());
  });

  test('the owner gets exactly what each actor gets', async () => {
    for (const actor of Object.values(actors)) {
      const preview = await owner.callApi(name, { ...input, viewAs: actor.id });
      expect(preview).toEqual(await actor.callApi(name, input));
    }
  });
});

describe.each(Object.entries(LINK_ENDPOINTS))('%s', (name, endpointCase) => {
  const { otherLink, ownLink, input, status = 'active' } = endpointCase;

  test("who may use it on another caregiver's link", async () => {
    const allowed = await listAllowed(async (actor) => {
      const overrides = { id: 'other-link', status };
      await insertCareLink(server, owner, otherCaregiver, PERMISSION_NAMES, overrides);
      return actor.callApi(name, { linkId: overrides.id, ...input });
    });
    expect(allowed).toEqual(otherLink.toSorted());
  });

  test('who may use it on their own link', async () => {
    const allowed = await listAllowed(
      async ({ callApi, linkId }) => linkId && callApi(name, { linkId, ...input }),
    ).finally(resetLinks);
    expect(allowed).toEqual(ownLink.toSorted());
  });
});

test("endSession: nobody else ends the owner's session", async () => {
  const { sessions } = await owner.callApi('getAccount', {});
  for (const actor of Object.values(actors).filter(({ id }) => id !== ownerId)) {
    await actor.callApi('endSession', { sessionId: sessions[0].id });
  }
  expect(await getOutcome(owner.callApi('getAccount', {}))).toBe('ok');
});

test("acknowledgeMessages: nobody else clears a caregiver's inbox", async () => {
  const { messages } = await allPermissions.callApi('listInbox', {});
  const ids = messages.map(({ payload }) => payload.messageId);
  expect(ids).not.toEqual([]);
  for (const actor of Object.values(actors).filter(({ id }) => id !== allPermissions.id)) {
    await actor.callApi('acknowledgeMessages', { ids });
  }
  expect(await allPermissions.callApi('listInbox', {})).toEqual({ messages });
});

test('requestLink: a valid code alone reveals nothing', async () => {
  const requester = await createTestAccount(server);
  await requestLink(owner, requester);
  const output = await requester.callApi('getLinkedPerson', { ownerId });
  expect(output).toEqual({ person: null, authors: [] });
});

test("setFamilySeat: only a Family's owner changes its seats", async () => {
  const input = { memberId: allPermissions.id, hasSeat: false };
  const attemptAccess = async (actor) =>
    (await getOutcome(actor.callApi('setFamilySeat', input))) === 'ok';
  expect(await listAllowed(attemptAccess)).toEqual(['owner']);
});
