import { buildAppointmentEdit } from '@steady/dev/testing/health-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { buildImportEdits, getImportPeriod, planImport } from '@steady/domain/calendar/plan-import';
import { readCalendarSeries } from '@steady/domain/calendar/read-series';
import { writeCalendar } from '@steady/domain/calendar/write-calendar';
import { runSync } from '@steady/domain/time/pausable';
import { beforeEach, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
let phone;

beforeEach(async () => {
  phone = await signInTestClient(server, await createTestAccount(server));
});

const buildFile = (...lines) =>
  ['BEGIN:VCALENDAR', 'BEGIN:VEVENT', 'UID:therapy', ...lines, 'END:VEVENT', 'END:VCALENDAR'].join(
    '\n',
  );
const buildWeeklyFile = (hour, ...lines) =>
  buildFile(`DTSTART:20270614T${hour}0000Z`, 'RRULE:FREQ=WEEKLY;COUNT=2', ...lines);
const listAppointments = () => phone.reader.list('appointment');
const listStarts = async () =>
  (await listAppointments()).map(({ start }) => new Date(start).toISOString().slice(8, 13));

async function importFile(text, { today = '2027-06-10', onlyMe = false } = {}) {
  const period = getImportPeriod(today, false);
  const { series, unreadableCount } = runSync(readCalendarSeries(text, period, 'Europe/Madrid'));
  const plans = runSync(
    planImport(series, await listAppointments(), { period, defaultTitle: 'Untitled' }),
  );
  const { edits, undoEdits } = buildImportEdits(plans, onlyMe);
  await phone.writeEdits(edits);
  return { plans, undoEdits, unreadableCount };
}

async function editFirstAppointment(fields) {
  const [{ id }] = await listAppointments();
  await phone.writeEdits([{ entity: 'appointment', id, data: fields }]);
}

test('importing a file again changes nothing', async () => {
  await importFile(buildWeeklyFile(10, 'DESCRIPTION:Room 2'));
  const { plans } = await importFile(buildWeeklyFile(10, 'DESCRIPTION:Room 2'));
  expect(plans).toMatchObject([{ status: 'unchanged', changes: [] }]);
});

test('a rescheduled booking updates its appointment', async () => {
  await importFile(buildFile('DTSTART:20270614T100000Z', 'DESCRIPTION:Room 2'));
  await importFile(buildFile('DTSTART:20270618T120000Z', 'DESCRIPTION:Room 5'));
  expect(await listAppointments()).toMatchObject([{ date: '2027-06-18', notes: 'Room 5' }]);
});

test('a series at a new time replaces the old one', async () => {
  await importFile(buildWeeklyFile(10));
  await importFile(buildWeeklyFile(11));
  expect(await listStarts()).toEqual(['14T11', '21T11']);
});

test("an update keeps the user's questions, notes and privacy", async () => {
  const additions = { questions: ['Can I bring someone?'], notes: 'My own note', onlyMe: true };
  await importFile(buildWeeklyFile(10, 'DESCRIPTION:Room 2'));
  await editFirstAppointment(additions);
  await importFile(buildWeeklyFile(11, 'DESCRIPTION:Room 5'));
  expect((await listAppointments())[0]).toMatchObject(additions);
});

test('an "Only me" series stays private when it moves to another weekday', async () => {
  await importFile(buildWeeklyFile(10), { onlyMe: true });
  await importFile(buildWeeklyFile(10).replace('20270614', '20270615'));
  expect((await listAppointments()).map(({ onlyMe }) => onlyMe)).toEqual([true, true]);
});

test('an emailed cancellation of one occurrence removes only that one', async () => {
  await importFile(buildWeeklyFile(10));
  await importFile(buildFile('RECURRENCE-ID:20270614T100000Z', 'STATUS:CANCELLED'));
  expect(await listStarts()).toEqual(['21T10']);
});

test('cancelling a series leaves its past appointments', async () => {
  await importFile(buildWeeklyFile(10));
  await importFile(buildFile('STATUS:CANCELLED'), { today: '2027-06-16' });
  expect(await listStarts()).toEqual(['14T10']);
});

test('undo restores the appointments from before the import', async () => {
  await importFile(buildWeeklyFile(10));
  const { undoEdits } = await importFile(buildWeeklyFile(11));
  await phone.writeEdits(undoEdits);
  expect(await listStarts()).toEqual(['14T10', '21T10']);
});

test.each([
  ['an impossible date', ['DTSTART:20280230'], { unreadableCount: 1, plans: [] }],
  [
    'an unknown frequency',
    ['DTSTART:20270614', 'RRULE:FREQ=OFTEN'],
    { unreadableCount: 1, plans: [] },
  ],
  [
    'an unknown zone',
    ['DTSTART;TZID=Nowhere:20270614T100000'],
    { plans: [{ hasUnknownZone: true }] },
  ],
  [
    'an over-long title',
    ['DTSTART:20270614', `SUMMARY:${'x'.repeat(201)}`],
    { plans: [{ isShortened: true }] },
  ],
])('the preview reports %s', async (_name, lines, expected) => {
  expect(await importFile(buildFile(...lines))).toMatchObject(expected);
});

test("importing one's own export doubles nothing", async () => {
  await phone.writeEdits([buildAppointmentEdit('typed')]);
  await importFile(buildWeeklyFile(10));
  const { plans } = await importFile(runSync(writeCalendar(await listAppointments())));
  expect(plans.map(({ status }) => status)).toEqual(['unchanged', 'unchanged', 'unchanged']);
});

test('an export gives another account the same appointments', async () => {
  const edits = [
    buildAppointmentEdit('timed', {
      title: 'Revisión; ñ, 🦷'.repeat(8),
      notes: 'a\\n\nEND:VEVENT',
      durationMin: 45,
      onlyMe: true,
    }),
    buildAppointmentEdit('allDay', {
      date: '2027-06-12',
      start: null,
      place: 'Sala 2',
      reminderMin: 1440,
    }),
  ];
  await phone.writeEdits(edits);
  const text = runSync(writeCalendar(await listAppointments()));
  phone = await signInTestClient(server, await createTestAccount(server));
  await importFile(text);
  expect(await listAppointments()).toMatchObject(edits.map(({ data }) => data));
});
