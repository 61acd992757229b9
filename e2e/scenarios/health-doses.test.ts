import { buildMedicationEdit } from '@steady/dev/testing/health-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { computeAdherence } from '@steady/domain/health/adherence';
import { buildDoseMarkEdit, buildDoseSnoozeEdit } from '@steady/domain/health/dose-edits';
import { getDoseStatus, loadDoseHistory } from '@steady/domain/health/dose-occurrences';
import { buildEraseHistoryEdits } from '@steady/domain/health/erase-history';
import { loadLastTakenMark } from '@steady/domain/health/medications';
import { findShortGap } from '@steady/domain/health/schedule-change';
import { buildSupplyEdits, loadSupplies } from '@steady/domain/health/supply';
import { findRecentZoneChange, loadDoseGaps } from '@steady/domain/health/zone-change';
import { buildZoneTimeline } from '@steady/domain/schedule/timeline';
import { getWallTime } from '@steady/domain/time/zone';
import { beforeEach, describe, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const MADRID = 'Europe/Madrid';
const SUPPLY = { unitCount: 10, unitsPerDose: 1.5, refillThreshold: 3 };
const server = await startFileServer();
const { now } = server.clock;
let account;
let phone;

/** Days are days of June 2027, and times are in Madrid. The 10th is a Thursday. */
const setTime = (day, time) => server.clock.setTime(`2027-06-${day}T${time}+02:00`);
const loadZones = async () => buildZoneTimeline(await phone.reader.list('zoneChange'), MADRID);
const loadDoses = async (firstDay, lastDay = firstDay) =>
  loadDoseHistory(phone.reader, await loadZones(), {
    firstDate: `2027-06-${firstDay}`,
    lastDate: `2027-06-${lastDay}`,
  });
const describeDose = (dose) =>
  `${dose.date.slice(8)} ${getWallTime(dose.dueAt, dose.zone)} ${getDoseStatus(dose, now())}`;
const describeDoses = async (...days) => (await loadDoses(...days)).map(describeDose);
const buildEdit = async (values, client = phone) =>
  buildMedicationEdit(values, await client.reader.get('medication', 'examplol'));
const saveMedication = async (values, client = phone) =>
  client.writeEdits([await buildEdit(values, client)]);
const deleteMedication = (client = phone) =>
  client.writeEdits([{ entity: 'medication', id: 'examplol', data: null }]);
const takeDose = (dose, client = phone) =>
  client.writeEdits([buildDoseMarkEdit(dose, { status: 'taken', at: now() })]);
const takeFirstDose = async (day, client) => takeDose((await loadDoses(day))[0], client);
const takeAsNeeded = (medicationId, id) =>
  takeDose({ id, medicationId, slotId: null, date: '2027-06-10' });
const loadRemainingCount = async () => (await loadSupplies(phone.reader))[0].remainingCount;

beforeEach(async () => {
  setTime(10, '07:00');
  account = await createTestAccount(server);
  phone = await signInTestClient(server, account);
  await phone.sync.syncNow();
});

describe('schedules', () => {
  test.each([
    ['chosen weekdays', { frequencyKind: 'weekdays', days: [0, 5] }, ['11', '13']],
    [
      'every 3 days',
      { frequencyKind: 'interval', everyDays: 3, anchorDate: '2027-06-13' },
      ['13', '16'],
    ],
    [
      'a start and an end',
      { hasStartDate: true, startDate: '2027-06-12', hasEndDate: true, endDate: '2027-06-13' },
      ['12', '13'],
    ],
    ['as needed', { frequencyKind: 'asNeeded' }, []],
  ])('%s', async (_name, values, expectedDays) => {
    await saveMedication(values);
    expect((await loadDoses(10, 16)).map(({ date }) => date.slice(8))).toEqual(expectedDays);
  });

  test('a week of daily, weekly and as-needed medication, all taken, scores 100%', async () => {
    await phone.writeEdits([
      buildMedicationEdit({ name: 'Daily' }),
      buildMedicationEdit({ name: 'Weekly', frequencyKind: 'weekdays', days: [1] }),
      buildMedicationEdit({ name: 'Rescue', frequencyKind: 'asNeeded' }),
    ]);
    await takeAsNeeded('rescue', 'only');
    for (let day = 10; day <= 16; day++) {
      setTime(day, '08:05');
      for (const dose of await loadDoses(day)) await takeDose(dose);
    }
    setTime(16, '23:00');
    expect(computeAdherence(await loadDoses(10, 16), now())).toEqual({
      numerator: 8,
      denominator: 8,
      percent: 100,
    });
  });

  test('"last taken" is found behind many marks of another medication', async () => {
    await saveMedication({ frequencyKind: 'asNeeded' });
    await takeAsNeeded('examplol', 'expected');
    setTime(10, '09:00');
    await Promise.all(
      Array.from({ length: 250 }, (_, index) => takeAsNeeded('other', `other${index}`)),
    );
    expect((await loadLastTakenMark(phone.reader, 'examplol')).id).toBe('expected');
  });
});

describe('after the 08:00 dose is taken', () => {
  const findGap = async (values) =>
    findShortGap(phone.reader, await loadZones(), {
      medicationId: 'examplol',
      medication: (await buildEdit(values)).data,
      now: now(),
      today: '2027-06-10',
    });

  beforeEach(async () => {
    await saveMedication({ dose: '1 tablet' });
    setTime(10, '08:00');
    await takeFirstDose(10);
    setTime(10, '12:00');
  });

  test('moving it to the evening does not prompt it again', async () => {
    await saveMedication({ times: ['20:00'] });
    expect(await describeDoses(10, 11)).toEqual(['10 08:00 taken', '11 20:00 upcoming']);
  });

  test('adding an evening time and then removing the morning does not prompt it again', async () => {
    await saveMedication({ times: ['08:00', '20:00'] });
    await saveMedication({ times: ['20:00'] });
    expect(await describeDoses(10, 11)).toEqual(['10 08:00 taken', '11 20:00 upcoming']);
  });

  test('a second daily time starts the same day', async () => {
    await saveMedication({ times: ['08:00', '20:00'] });
    expect(await describeDoses(10)).toEqual(['10 08:00 taken', '10 20:00 upcoming']);
  });

  test('a new amount leaves the past dose as it was', async () => {
    await saveMedication({ dose: '2 tablets' });
    expect((await loadDoses(10, 11)).map(({ medication }) => medication.dose)).toEqual([
      '1 tablet',
      '2 tablets',
    ]);
  });

  test('deleting the medication keeps its history', async () => {
    await deleteMedication();
    expect(await describeDoses(10, 11)).toEqual(['10 08:00 taken']);
  });

  test('paused days are not missed after resuming', async () => {
    const edit = await buildEdit({});
    await phone.writeEdits([{ ...edit, data: { ...edit.data, active: false } }]);
    setTime(13, '07:00');
    await phone.writeEdits([edit]);
    expect(await describeDoses(10, 13)).toEqual(['10 08:00 taken', '13 08:00 upcoming']);
  });

  test('a change that moves the next dose much closer is reported', async () => {
    expect(describeDose((await findGap({ times: ['00:30'] })).nextDose)).toBe('11 00:30 upcoming');
  });

  test('a change of one hour is not reported', async () => {
    expect(await findGap({ times: ['07:00'] })).toBeNull();
  });
});

describe('with a second device', () => {
  let tablet;

  async function syncDevices() {
    for (const client of [phone, tablet, phone]) expect(await client.sync.syncNow()).toBe('synced');
  }

  beforeEach(async () => {
    tablet = await signInTestClient(server, account);
    await phone.writeEdits([
      buildMedicationEdit(),
      ...buildSupplyEdits('examplol', SUPPLY, null, now()),
    ]);
    await syncDevices();
    setTime(10, '07:30');
  });

  test('a dose marked on both leaves the supply once', async () => {
    await takeFirstDose(10, phone);
    await takeFirstDose(10, tablet);
    await syncDevices();
    expect(await loadRemainingCount()).toBe(8.5);
  });

  test('a later snooze does not reopen a taken dose', async () => {
    const [dose] = await loadDoses(10);
    await takeDose(dose, phone);
    setTime(10, '08:05');
    await tablet.writeEdits([buildDoseSnoozeEdit(dose, now())]);
    await syncDevices();
    expect(await loadDoses(10)).toMatchObject([{ mark: { status: 'taken' }, snoozedUntil: null }]);
  });

  test('a time added on both is one dose', async () => {
    await saveMedication({ times: ['08:00', '14:00'] }, phone);
    setTime(10, '14:00');
    await takeDose((await loadDoses(10))[1], phone);
    await saveMedication({ times: ['08:00', '15:00'] }, tablet);
    await syncDevices();
    expect(await describeDoses(10)).toEqual(['10 08:00 missed', '10 14:00 taken']);
  });

  test('a dose taken after the other device deleted the medication stays in the history', async () => {
    await deleteMedication(tablet);
    setTime(10, '08:00');
    await takeFirstDose(10, phone);
    await syncDevices();
    expect(await describeDoses(10, 11)).toEqual(['10 08:00 taken']);
  });
});

describe('a flight from Madrid, with doses at 08:00 and 20:00', () => {
  async function recordZoneArrival(zone) {
    await phone.writeEdits([{ entity: 'zoneChange', id: 'landing', data: { zone, from: now() } }]);
    const zones = await loadZones();
    return loadDoseGaps(phone.reader, zones, findRecentZoneChange(zones, now()));
  }

  beforeEach(async () => {
    await saveMedication({ times: ['08:00', '20:00'] });
    setTime(10, '08:00');
    await takeFirstDose(10);
    setTime(10, '19:00');
  });

  test('a dose taken on board is not due again in Mexico City', async () => {
    setTime(10, '20:00');
    await takeDose((await loadDoses(10))[1]);
    setTime(11, '01:30');
    await recordZoneArrival('America/Mexico_City');
    setTime(11, '10:00');
    expect(await describeDoses(10, 11)).toEqual([
      '10 08:00 taken',
      '10 20:00 taken',
      '11 08:00 upcoming',
      '11 20:00 upcoming',
    ]);
  });

  test('travel west lengthens the gap', async () => {
    expect(await recordZoneArrival('America/Mexico_City')).toMatchObject([
      { gapMin: 20 * 60, usualGapMin: 12 * 60 },
    ]);
  });

  test('travel east does not mark a skipped-over dose as missed', async () => {
    await recordZoneArrival('Asia/Tokyo');
    expect(await describeDoses(10)).toEqual(['10 08:00 taken', '10 20:00 unscored']);
  });
});

describe('erasing history', () => {
  beforeEach(async () => {
    await phone.writeEdits([
      buildMedicationEdit({ dose: 'old amount' }),
      ...buildSupplyEdits('examplol', SUPPLY, null, now()),
    ]);
    setTime(10, '08:00');
    await takeFirstDose(10);
    await saveMedication({ dose: 'new amount' });
    setTime(12, '08:00');
    await takeFirstDose(12);
    const options = { medicationId: 'examplol', now: now(), today: '2027-06-12', zone: MADRID };
    await phone.writeEdits(await buildEraseHistoryEdits(phone.reader, options));
  });

  test("keeps today's mark and turns no earlier day into a missed dose", async () => {
    expect(await describeDoses(10, 13)).toEqual(['12 08:00 taken', '13 08:00 upcoming']);
  });

  test('keeps the remaining supply', async () => {
    expect(await loadRemainingCount()).toBe(7);
  });

  test('removes earlier versions from the server', async () => {
    await phone.sync.syncNow();
    const input = { ownerId: account.id, entity: 'medicationRevision', range: {} };
    expect(await account.callApi('readRecords', input)).toEqual({ records: [] });
  });
});
