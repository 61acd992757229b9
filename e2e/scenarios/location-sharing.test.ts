import { buildLocationEventEdit, buildPointEdit } from '@steady/dev/testing/insight-records';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { purgeLocationPoints } from '@steady/server/location/purge-location-points';
import { beforeEach, describe, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

// A stopped clock, because these rules are exact to the millisecond.
let now = Date.parse('2027-06-10T12:00:00Z');
const server = await startFileServer({ clock: { now: () => now } });
let owner;
let caregiver;

async function createAccountsAt(isoTime) {
  now = Date.parse(isoTime);
  owner = await createTestAccount(server);
  caregiver = await createTestAccount(server);
  await owner.writeEdits([buildLocationEventEdit('enabled', '2027-01-01T00:00:00Z')]);
}

const uploadPoints = (...isoTimes) => owner.writeEdits(isoTimes.map((at) => buildPointEdit(at)));
const grantLocation = (isoTime) =>
  insertCareLink(server, owner, caregiver, ['location'], {
    locationGrantedAt: Date.parse(isoTime),
  });

async function readPointTimes(reader, input = {}) {
  const request = { ownerId: owner.id, entity: 'locationPoint', range: {}, ...input };
  const { records } = await reader.callApi('readRecords', request);
  return records?.map(({ data }) => new Date(data.at).toISOString().replace('.000', '')) ?? null;
}

beforeEach(() => createAccountsAt('2027-06-10T12:00:00Z'));

describe('with points on both sides of 30 days and of 7 days', () => {
  beforeEach(async () => {
    await createAccountsAt('2027-04-09T12:00:00Z');
    await grantLocation('2027-01-01T00:00:00Z');
    await uploadPoints('2027-03-11T12:00:00Z', '2027-04-03T12:00:00Z');
  });

  test.each([
    ['2027-04-10T12:00:00Z', ['2027-03-11T12:00:00Z', '2027-04-03T12:00:00Z']],
    ['2027-04-10T12:00:01Z', ['2027-04-03T12:00:00Z']],
  ])('at %s the purge job keeps %j', async (isoTime, expected) => {
    now = Date.parse(isoTime);
    await purgeLocationPoints.run({}, server.context);
    expect(await readPointTimes(owner)).toEqual(expected);
  });

  test.each([
    ['2027-04-10T12:00:00Z', ['2027-04-03T12:00:00Z']],
    ['2027-04-10T12:00:01Z', []],
  ])('at %s the caregiver reads %j', async (isoTime, expected) => {
    now = Date.parse(isoTime);
    expect(await readPointTimes(caregiver)).toEqual(expected);
  });
});

describe('with a deletion on the 9th at noon and a grant on the 10th at 09:00', () => {
  beforeEach(async () => {
    await owner.writeEdits([buildLocationEventEdit('cleared', '2027-06-09T12:00:00Z')]);
    await grantLocation('2027-06-10T09:00:00Z');
    await uploadPoints('2027-06-09T11:00:00Z', '2027-06-09T13:00:00Z', '2027-06-10T10:00:00Z');
  });

  test('a late upload of a point from before the deletion is dropped', async () => {
    expect(await readPointTimes(owner)).toEqual(['2027-06-09T13:00:00Z', '2027-06-10T10:00:00Z']);
  });

  test.each([{}, { from: '2027-01-01' }, { order: 'asc', limit: 1 }])(
    'the caregiver reads nothing from before the grant with the range %j',
    async (range) => {
      expect(await readPointTimes(caregiver, { range })).toEqual(['2027-06-10T10:00:00Z']);
    },
  );

  test('"See what they see" shows the owner the same points', async () => {
    expect(await readPointTimes(owner, { viewAs: caregiver.id })).toEqual(['2027-06-10T10:00:00Z']);
  });

  test('the caregiver cannot pull the points through sync', async () => {
    const request = { ownerId: owner.id, cursor: null, changes: [] };
    await expect(caregiver.callApi('syncRecords', request)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('the caregiver cannot detect that the history was deleted', async () => {
    expect(await readPointTimes(caregiver, { entity: 'locationEvent' })).toBeNull();
  });
});

test('the server keeps points 15 minutes apart across requests', async () => {
  await uploadPoints('2027-06-10T10:00:00Z', '2027-06-10T10:14:59Z', '2027-06-10T10:15:00Z');
  await uploadPoints('2027-06-10T10:29:59Z', '2027-06-10T10:30:00Z');
  expect(await readPointTimes(owner)).toEqual([
    '2027-06-10T10:00:00Z',
    '2027-06-10T10:15:00Z',
    '2027-06-10T10:30:00Z',
  ]);
});

test('the server drops a point from a time when recording was off', async () => {
  await owner.writeEdits([buildLocationEventEdit('disabled', '2027-06-10T10:15:00Z')]);
  await uploadPoints('2027-06-10T10:00:00Z', '2027-06-10T10:15:00Z', '2027-06-10T11:15:00Z');
  expect(await readPointTimes(owner)).toEqual(['2027-06-10T10:00:00Z']);
});

test('a guardian cannot record a point for the owner', async () => {
  await insertCareLink(server, owner, caregiver, [], { isGuardian: true });
  const edits = [buildPointEdit('2027-06-10T10:00:00Z')];
  await caregiver.callApi('writeRecords', { ownerId: owner.id, edits });
  expect(await readPointTimes(owner)).toEqual([]);
});
