import { grantPlan } from '@steady/dev/billing/grant-plan';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { linkAccounts } from '@steady/dev/testing/test-links';
import { createTestProfile, handOverTestProfile } from '@steady/dev/testing/test-profile';
import { HOUR_MS } from '@steady/domain/time/clock';
import { careLinksTable } from '@steady/server/access/care-links-table';
import { peopleTable } from '@steady/server/records/tables';
import { describe, expect, test } from 'vitest';
import { addGuardian } from '../../support/family';
import { startFileServer } from '../../support/scenario-server';
import { listAllowedActors, PERMISSION_NAMES } from './actors';
import { ALERT, GUARDIAN_ENDPOINTS, OWNER_ENDPOINTS } from './endpoint-cases';
import { ENTITY_ACCESS, SAMPLE_IMAGE, SAMPLE_TIME, SAMPLES } from './entity-cases';

const GUARDIANS = ['guardian', 'secondGuardian'];
const LINKED_NAMES = [...GUARDIANS, 'formerGuardian', 'allPermissions'];
const SIBLING_LINKED_NAMES = ['siblingGuardian', 'siblingCaregiver'];

const server = await startFileServer();

/** A profile with two siblings, one of them handed over. Every link is made through the API. */
async function createHousehold() {
  const actors = {};
  for (const name of [...LINKED_NAMES, ...SIBLING_LINKED_NAMES]) {
    actors[name] = { ...(await createTestAccount(server)), name };
  }
  const { guardian } = actors;
  const { password } = guardian.credentials;
  for (const planId of ['family', 'tenSeats']) await grantPlan(server, guardian.id, planId);

  const profile = await createTestProfile(guardian);
  const guardianLinkId = await addGuardian(guardian, profile, actors.secondGuardian);
  const caregiverLinkId = await linkAccounts(profile, actors.allPermissions, PERMISSION_NAMES);
  const linkId = await addGuardian(guardian, profile, actors.formerGuardian);
  await guardian.callApi('removeGuardian', { linkId, password });

  const sibling = await createTestProfile(guardian);
  await addGuardian(guardian, sibling, actors.siblingGuardian);
  await linkAccounts(sibling, actors.siblingCaregiver, PERMISSION_NAMES);
  const { id: adultId } = await createTestProfile(guardian);
  const adultSibling = await handOverTestProfile(server, guardian, adultId);
  actors.adultSibling = { ...adultSibling, name: 'adultSibling' };
  return { actors, profile, ownerId: profile.id, password, guardianLinkId, caregiverLinkId };
}

/** Keeps the two actors that this household shares with the main matrix, and adds the second guardian. */
function toExpectedNames(mainMatrixNames) {
  return [
    ...(mainMatrixNames.includes('allPermissions') ? ['allPermissions'] : []),
    ...(mainMatrixNames.includes('guardian') ? GUARDIANS : []),
  ];
}

async function canRead({ callApi }, ownerId, entity) {
  return (await callApi('readRecords', { ownerId, entity, range: {} })).records;
}

function writeSample({ callApi, name }, ownerId, entity) {
  return callApi('writeRecords', { ownerId, edits: [{ entity, id: name, data: SAMPLES[entity] }] });
}

const managed = await createHousehold();
const handedOver = await createHousehold();
const controlled = await createHousehold();
server.clock.setTime(new Date(SAMPLE_TIME).toISOString());

describe('a managed profile', async () => {
  const { actors, profile, ownerId } = managed;
  await profile.writeEdits([{ entity: 'emotionEntry', id: 'self', data: SAMPLES.emotionEntry }]);
  await profile.callApi('uploadImage', { ownerId, imageId: 'unused', dataUri: SAMPLE_IMAGE });
  await profile.callApi('sendAlert', { ownerId, ...ALERT });

  test.each(Object.entries(OWNER_ENDPOINTS))('who may use %s', async (name, endpointCase) => {
    const { allowed, input, hasData = () => true } = endpointCase;
    const attemptAccess = async ({ callApi }) =>
      hasData(await callApi(name, { ownerId, ...input }), ownerId);
    expect(await listAllowedActors(actors, attemptAccess)).toEqual(toExpectedNames(allowed));
  });

  test.each(Object.entries(ENTITY_ACCESS))('who reads %s', async (entity, { readers }) => {
    const attemptAccess = (actor) => canRead(actor, ownerId, entity);
    expect(await listAllowedActors(actors, attemptAccess)).toEqual(toExpectedNames(readers));
  });

  test.each(Object.entries(ENTITY_ACCESS))('who writes %s', async (entity, { writers }) => {
    const attemptAccess = (actor) => writeSample(actor, ownerId, entity);
    expect(await listAllowedActors(actors, attemptAccess)).toEqual(toExpectedNames(writers));
  });

  test('whose export holds its rows', async () => {
    const attemptAccess = async ({ callApi }) =>
      (await callApi('exportServerData', {})).people.some(({ id }) => id === ownerId);
    expect(await listAllowedActors(actors, attemptAccess)).toEqual(GUARDIANS);
  });
});

describe('a profile that was handed over', async () => {
  const { ownerId, guardianLinkId } = handedOver;
  const { guardian, secondGuardian, adultSibling } = handedOver.actors;
  const owner = { ...(await handOverTestProfile(server, guardian, ownerId)), name: 'owner' };
  const actors = { owner, guardian, secondGuardian, adultSibling };

  test.each(Object.keys(ENTITY_ACCESS))(
    'no former guardian or sibling reads %s',
    async (entity) => {
      const attemptAccess = (actor) => canRead(actor, ownerId, entity);
      expect(await listAllowedActors(actors, attemptAccess)).toEqual(['owner']);
    },
  );

  test.each(Object.keys(ENTITY_ACCESS))(
    'no former guardian or sibling writes %s',
    async (entity) => {
      const attemptAccess = (actor) => writeSample(actor, ownerId, entity);
      expect(await listAllowedActors(actors, attemptAccess)).toEqual(['owner']);
    },
  );

  test.each(['createProfile', 'deleteProfile', 'startHandover', 'addGuardian'])(
    'nobody may use %s',
    async (name) => {
      const input = { ownerId, linkId: guardianLinkId, email: 'again@example.org' };
      const attemptAccess = ({ callApi, credentials }) =>
        callApi(name, { ...input, password: credentials.password });
      expect(await listAllowedActors(actors, attemptAccess)).toEqual([]);
    },
  );
});

describe('control of a managed profile', async () => {
  const { actors, ownerId, guardianLinkId, caregiverLinkId } = controlled;
  const links = await server.store.find(careLinksTable, { recipientId: ownerId });
  const people = await server.store.find(peopleTable, { id: ownerId });

  test.each(GUARDIAN_ENDPOINTS)('only its guardians may use %s', async (name) => {
    // Past the limit on password checks.
    server.clock.setTime(new Date(server.clock.now() + HOUR_MS).toISOString());
    const linkId = name === 'removeGuardian' ? guardianLinkId : caregiverLinkId;
    const input = { ownerId, linkId, knownIds: [ownerId], email: 'leo@example.org' };

    const allowed = await listAllowedActors(actors, async ({ callApi, credentials }) => {
      await server.store.put(peopleTable, people);
      await server.store.put(careLinksTable, links);
      const { managedIds } = await callApi(name, { ...input, password: credentials.password });
      return managedIds?.includes(ownerId) ?? true;
    });
    expect(allowed).toEqual(GUARDIANS);
  });
});
