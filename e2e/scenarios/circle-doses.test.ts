import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { linkViewsTable } from '@steady/server/access/link-views';
import { beforeEach, expect, test } from 'vitest';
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
