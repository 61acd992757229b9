import { createLinkedSubject } from '@steady/app/data/subject/subject';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { loadLastTakenMark } from '@steady/domain/health/medications';
import { linkViewsTable } from '@steady/server/access/link-views';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { listInboxTitles } from '../support/alerts';
import { buildDailyMedicationEdit, buildTakenEdit } from '../support/reminder-edits';
import { startFileServer } from '../support/scenario-server';

const DOSE = { dueAt: Date.parse('2027-06-10T20:00+02:00'), zone: 'Europe/Madrid' };
const server = await startFileServer();
let sam;
let alex;

async function listDosesAt(day, time) {
  server.clock.setTime(`2027-06-${day}T${time}+02:00`);
  return (await alex.callApi('listUnmarkedDoses', {})).people.map(({ dose }) => dose);
}

beforeEach(async () => {
  server.clock.setTime('2027-06-10T07:00+02:00');
  sam = await createTestAccount(server);
  alex = await createTestAccount(server, { displayName: 'Alex' });
  await sam.writeEdits([buildDailyMedicationEdit(['20:00'])]);
});

test('a dose is listed for 6 hours from its time, past midnight too', async () => {
  await insertCareLink(server, sam, alex, ['recordDoses']);
  expect(await listDosesAt(10, '19:59')).toEqual([null]);
  expect(await listDosesAt(10, '20:01')).toEqual([DOSE]);
  expect(await listDosesAt(11, '01:59')).toEqual([DOSE]);
  expect(await listDosesAt(11, '02:01')).toEqual([null]);
});

test('a marked dose is not listed', async () => {
  await insertCareLink(server, sam, alex, ['recordDoses']);
  await sam.writeEdits([buildTakenEdit(server)]);
  expect(await listDosesAt(10, '20:01')).toEqual([null]);
});

test('the health permission alone lists nobody', async () => {
  await insertCareLink(server, sam, alex, ['health']);
  expect(await listDosesAt(10, '20:01')).toEqual([]);
});

test('a listed dose is recorded as a view of health', async () => {
  await insertCareLink(server, sam, alex, ['recordDoses']);
  await listDosesAt(10, '20:01');
  const views = await server.store.find(linkViewsTable, { recipientId: sam.id });
  expect(views).toMatchObject([{ caregiverId: alex.id, topic: 'health' }]);
});

async function addPerson(edits) {
  const person = await createTestAccount(server);
  await person.writeEdits(edits);
  await insertCareLink(server, person, alex, ['recordDoses']);
}

test("each person's dose comes from their own schedule, marks and zone", async () => {
  const zone = 'Asia/Tokyo';
  const zoneEdit = {
    entity: 'zoneChange',
    id: 'move',
    data: { zone, from: server.clock.now() + 60_000 },
  };
  await addPerson([buildDailyMedicationEdit(['20:00']), buildTakenEdit(server)]);
  await addPerson([buildDailyMedicationEdit(['20:00'])]);
  await addPerson([buildDailyMedicationEdit(['02:00']), zoneEdit]);
  const tokyoDose = { dueAt: Date.parse('2027-06-11T02:00+09:00'), zone };
  expect(await listDosesAt(10, '20:01')).toEqual([null, DOSE, tokyoDose]);
});

test('the number of queries does not grow with the number of people', async () => {
  const find = vi.spyOn(server.context.store, 'find');
  onTestFinished(() => find.mockRestore());
  async function countRecordQueries() {
    find.mockClear();
    await listDosesAt(10, '20:01');
    return find.mock.calls.filter(([table]) => table.name === 'records').length;
  }
  await addPerson([buildDailyMedicationEdit(['20:00'])]);
  expect(await countRecordQueries()).toBe(6);
  await addPerson([buildDailyMedicationEdit(['20:00'])]);
  expect(await countRecordQueries()).toBe(6);
});

test('a caregiver\'s "last taken" receives no other medication\'s marks', async () => {
  await insertCareLink(server, sam, alex, ['health']);
  const dailyMark = buildTakenEdit(server);
  const data = { ...dailyMark.data, medicationId: 'rare', slotId: null };
  await sam.writeEdits([dailyMark, { entity: 'doseRecord', id: 'rare-mark', data }]);
  const callApi = vi.fn(alex.callApi);
  const { reader } = createLinkedSubject({ callApi }, { ownerId: sam.id, permissions: ['health'] });

  expect(await loadLastTakenMark(reader, 'rare')).toMatchObject({ id: 'rare-mark' });
  expect(callApi.mock.settledResults).toMatchObject([
    { value: { records: [{ id: 'rare-mark' }] } },
  ]);
});

describe('a caregiver marks a dose that the owner has marked', () => {
  const readRecords = async (entity) =>
    (await sam.callApi('readRecords', { ownerId: sam.id, entity, range: {} })).records;

  function markDose(seenUntil) {
    const workspace = { callApi: alex.callApi, signals: { emit: vi.fn() } };
    const subject = createLinkedSubject(workspace, { ownerId: sam.id });
    return subject.writeEdits([buildTakenEdit(server)], { seenUntil });
  }

  beforeEach(async () => {
    await insertCareLink(server, sam, alex, ['recordDoses']);
    await sam.writeEdits([buildTakenEdit(server)]);
  });

  test('both are notified if the first mark was not on screen', async () => {
    await markDose(0);
    expect(await readRecords('doseConflict')).toMatchObject([
      { data: { marks: [{ authorId: sam.id }, { authorId: alex.id }] } },
    ]);
    expect(await listInboxTitles(alex)).toContain('Sam: one reminder was marked twice');
    expect(await listInboxTitles(sam)).toContain('Alex: one reminder was marked twice');
  });

  test('correcting a mark that was on screen is no conflict', async () => {
    const [{ updatedAt }] = await readRecords('doseRecord');
    await markDose(updatedAt);
    expect(await readRecords('doseConflict')).toEqual([]);
  });
});
