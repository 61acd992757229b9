import { watchDeviceZone, recordZoneChanges } from '@steady/app/data/session/record-zone-change';
import { buildMedicationEdit } from '@steady/dev/testing/health-edits';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { getDoseStatus } from '@steady/domain/health/dose-occurrences';
import { loadTodayRecords } from '@steady/domain/routines/today';
import { buildZoneTimeline } from '@steady/domain/schedule/timeline';
import { getLocalDate, getWallTime } from '@steady/domain/time/zone';
import { beforeEach, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const MEXICO_CITY = 'America/Mexico_City';
const server = await startFileServer();
const { now } = server.clock;
let phone;

/** Days are days of June 2027, and times are in Madrid. */
const setTime = (day, time) => server.clock.setTime(`2027-06-${day}T${time}+02:00`);

async function takeOff(day, time) {
  setTime(day, time);
  await phone.sync.syncNow();
  phone.device.network.setOffline(true);
}

async function recordZoneArrival(zone, day, time) {
  setTime(day, time);
  phone.device.system.settings.zone = zone;
  await recordZoneChanges(phone.workspace, phone.device);
}

async function describeTodayDoses() {
  const { zone } = phone.device.system.settings;
  const zones = buildZoneTimeline(await phone.reader.list('zoneChange'), zone);
  const { doses } = await loadTodayRecords(phone.reader, zones, getLocalDate(now(), zone));
  return doses.map(
    (dose) =>
      `${dose.date.slice(8)} ${getWallTime(dose.dueAt, dose.zone)} ${getDoseStatus(dose, now())}`,
  );
}

beforeEach(async () => {
  setTime(10, '07:00');
  phone = await signInTestClient(server, await createTestAccount(server));
  await phone.writeEdits([buildMedicationEdit({ times: ['08:00', '20:00'] })]);
  await recordZoneChanges(phone.workspace, phone.device);
  return watchDeviceZone(phone.workspace, phone.device);
});

test('a flight to Mexico City neither doubles a dose nor marks one missed', async () => {
  await takeOff(10, '07:30');
  await recordZoneArrival(MEXICO_CITY, 11, '01:30');
  setTime(11, '06:00');
  expect(await describeTodayDoses()).toEqual(['10 08:00 unscored', '10 20:00 unscored']);
});

test('a dose missed before take-off stays missed', async () => {
  await takeOff(10, '13:00');
  await recordZoneArrival(MEXICO_CITY, 11, '01:30');
  expect(await describeTodayDoses()).toContain('10 08:00 missed');
});

test('opening the app offline on board does not shorten the transit', async () => {
  await takeOff(10, '13:00');
  setTime(10, '23:00');
  await phone.sync.syncNow();
  await recordZoneArrival(MEXICO_CITY, 11, '01:30');
  expect(await describeTodayDoses()).toContain('10 20:00 unscored');
});

test('a dose that is due on landing stays due', async () => {
  await takeOff(10, '09:30');
  await recordZoneArrival(MEXICO_CITY, 10, '20:30');
  expect(await describeTodayDoses()).toContain('10 20:00 due');
});

test('a dose due after midnight in Madrid stays on Today when the date moves back', async () => {
  await phone.writeEdits([buildMedicationEdit({ name: 'Nightol', times: ['02:00'] })]);
  await takeOff(10, '14:00');
  await recordZoneArrival(MEXICO_CITY, 11, '02:30');
  expect(await describeTodayDoses()).toContain('11 02:00 due');
});

test('the transit lasts at most 24 hours', async () => {
  await takeOff(10, '07:30');
  await recordZoneArrival(MEXICO_CITY, 11, '12:00');
  expect((await describeTodayDoses()).slice(0, 2)).toEqual([
    '10 08:00 missed',
    '10 20:00 unscored',
  ]);
});

test('a zone with the same clock has no transit', async () => {
  await takeOff(10, '13:00');
  await recordZoneArrival('Europe/Paris', 10, '23:00');
  expect(await describeTodayDoses()).toContain('10 20:00 missed');
});
