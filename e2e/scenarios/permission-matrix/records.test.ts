import { PERMISSIONS } from '@steady/domain/access/permissions';
import { ENTITY_NAMES, getEntity } from '@steady/domain/entities/registry';
import { describe, expect, test } from 'vitest';
import { startFileServer } from '../../support/scenario-server';
import { createActors, FULL_ACCESS, PERMISSION_NAMES } from './actors';
import { ENTITY_ACCESS, SAMPLE_IMAGE, SAMPLE_TIME, SAMPLES } from './entity-cases';
import { watchSockets } from './watch-sockets';

const ONLY_ME_ENTITIES = ['appointment', 'dailyLog', 'emotionEntry'];
const IMAGE_ENTITIES = [
  'card',
  'chatMessage',
  'medication',
  'oneOffTask',
  'preferences',
  'routineStep',
];

const server = await startFileServer();
const { actors, listAllowed } = await createActors(server);
const listSignaled = await watchSockets(server, Object.values(actors));
const { owner } = actors;
const ownerId = owner.id;
server.clock.setTime(new Date(SAMPLE_TIME).toISOString());
await owner.writeEdits(
  Object.entries(SAMPLES).map(([entity, data]) => ({ entity, id: 'self', data })),
);

async function readRecords(actor, entity, viewAs) {
  return (await actor.callApi('readRecords', { ownerId, viewAs, entity, range: {} })).records;
}

function writeRecord(actor, entity, id, data) {
  return actor.callApi('writeRecords', { ownerId, edits: [{ entity, id, data }] });
}

async function downloadImage(actor, imageId) {
  return (await actor.callApi('downloadImage', { ownerId, imageId })).dataUri;
}

async function saveRecordWithImage(actor, entity, imageId) {
  const image = entity === 'chatMessage' ? { imageId } : { picture: { kind: 'image', imageId } };
  await actor.callApi('uploadImage', { ownerId, imageId, dataUri: SAMPLE_IMAGE });
  await writeRecord(actor, entity, imageId, { ...SAMPLES[entity], ...image });
}

describe('the matrix lists', () => {
  const listEntitiesWith = (method) =>
    ENTITY_NAMES.filter((name) => getEntity(name)[method]).sort();

  test('every permission', () => {
    expect(PERMISSION_NAMES.toSorted()).toEqual(PERMISSIONS.toSorted());
  });

  test('every entity', () => {
    expect(Object.keys(ENTITY_ACCESS).sort()).toEqual(ENTITY_NAMES.toSorted());
  });

  test('every entity that can be "Only me"', () => {
    expect(ONLY_ME_ENTITIES).toEqual(listEntitiesWith('isOwnerOnly'));
  });

  test('every entity that has an image of its own', () => {
    const names = listEntitiesWith('getImageIds').filter((name) => !name.endsWith('Revision'));
    expect(IMAGE_ENTITIES).toEqual(names);
  });
});

describe.each(Object.entries(ENTITY_ACCESS))('%s', (entity, { readers, writers }) => {
  test('who reads it', async () => {
    expect(await listAllowed((actor) => readRecords(actor, entity))).toEqual(readers.toSorted());
  });

  test('who creates it', async () => {
    const allowed = await listAllowed((actor) =>
      writeRecord(actor, entity, actor.name, SAMPLES[entity]),
    );
    expect(allowed).toEqual(writers.toSorted());
  });

  test('who deletes it', async () => {
    const allowed = await listAllowed((actor) => writeRecord(actor, entity, actor.name, null));
    expect(allowed).toEqual(writers.toSorted());
  });

  test('"See what they see" returns what the caregiver gets', async () => {
    for (const caregiver of [actors.allPermissions, actors.health, actors.revoked]) {
      expect(await readRecords(owner, entity, caregiver.id)).toEqual(
        await readRecords(caregiver, entity),
      );
    }
  });

  test('whose socket hears of a change', async () => {
    const signaled = await listSignaled(async () => {
      await writeRecord(owner, entity, 'self', null);
      await writeRecord(owner, entity, 'self', SAMPLES[entity]);
    });
    expect(signaled).toEqual(readers.toSorted());
  });
});

describe.each(ONLY_ME_ENTITIES)('%s marked "Only me"', (entity) => {
  const savePrivateRecord = (id) =>
    writeRecord(owner, entity, id, { ...SAMPLES[entity], onlyMe: true });

  test('is read by no caregiver', async () => {
    await savePrivateRecord('private');
    const allowed = await listAllowed(async (actor) =>
      (await readRecords(actor, entity))?.some(({ id }) => id === 'private'),
    );
    expect(allowed).toEqual(FULL_ACCESS.toSorted());
  });

  test("reaches no caregiver's socket", async () => {
    expect(await listSignaled(() => savePrivateRecord('unheard'))).toEqual(FULL_ACCESS.toSorted());
  });
});

test.each(IMAGE_ENTITIES)('the image of a %s has the readers of its record', async (entity) => {
  await saveRecordWithImage(owner, entity, `${entity}-image`);
  const allowed = await listAllowed((actor) => downloadImage(actor, `${entity}-image`));
  expect(allowed).toEqual(ENTITY_ACCESS[entity].readers.toSorted());
});

test('an image that no record uses is read by no caregiver', async () => {
  await owner.callApi('uploadImage', { ownerId, imageId: 'unused', dataUri: SAMPLE_IMAGE });
  const allowed = await listAllowed((actor) => downloadImage(actor, 'unused'));
  expect(allowed).toEqual(FULL_ACCESS.toSorted());
});
