import { findDestination } from '@steady/app/features/reminders/find-destination';
import { MINUTE_MS, SECOND_MS } from '@steady/domain/time/clock';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildDailyMedicationEdit,
  buildPreferencesEdit,
  buildTakenEdit,
} from '../support/reminder-edits';
import { launchOfflinePhone } from '../support/reminder-phone';

describe.each(['ios', 'android'])('on %s', (platform) => {
  let phone;
  beforeEach(async () => {
    phone = await launchOfflinePhone(platform);
    await phone.saveEdits([buildDailyMedicationEdit(['09:00'])]);
  });

  const markTaken = () => phone.saveEdits([buildTakenEdit(phone.device)]);
  const findFirstTapPath = () =>
    findDestination(phone.notifications.listHistory()[0], phone.device.clock.now(), 'Europe/Madrid')
      .path;

  test('a dose marked early is not prompted, and each later day is', async () => {
    await markTaken();
    const days = [11, 12, 13, 14, 15, 16, 17, 18];
    expect(phone.listShownUntil('06-18 10:00')).toEqual(
      days.map((day) => `06-${day} 09:00 Medication`),
    );
  });

  test('undoing an early mark restores the reminder', async () => {
    await markTaken();
    await phone.saveEdits([{ ...buildTakenEdit(phone.device), data: null }]);
    expect(phone.listShownUntil('06-10 10:00')).toEqual(['06-10 09:00 Medication']);
  });

  test("marking a dose removes its shown notification and keeps tomorrow's", async () => {
    phone.setLocalTime('06-10 09:05');
    await markTaken();
    expect(await phone.notifications.listDelivered()).toEqual([]);
    expect(phone.listShownUntil('06-11 10:00')).toEqual([
      '06-10 09:00 Medication',
      '06-11 09:00 Medication',
    ]);
  });

  test('an unmarked dose keeps its shown notification', async () => {
    phone.setLocalTime('06-10 11:00');
    await phone.updateReminders('all');
    expect(await phone.notifications.listDelivered()).toMatchObject([{ title: 'Medication' }]);
  });

  test('a snooze prompts once more, and leaves the next day alone', async () => {
    phone.setLocalTime('06-10 09:05');
    const data = {
      medicationId: 'medication',
      date: '2027-06-10',
      until: phone.device.clock.now() + 10 * MINUTE_MS,
    };
    await phone.saveEdits([{ entity: 'doseSnooze', id: 'slot-0_2027-06-10', data }]);
    expect(phone.listShownUntil('06-11 10:00')).toEqual([
      '06-10 09:00 Medication',
      '06-10 09:15 Medication',
      '06-11 09:00 Medication',
    ]);
  });

  test('opening the app seconds before a dose keeps its reminder', async () => {
    phone.setLocalTime('06-10 08:59');
    phone.device.clock.advance(57 * SECOND_MS);
    await phone.updateReminders('all');
    expect(phone.listShownUntil('06-10 10:00')).toEqual(['06-10 09:00 Medication']);
  });

  test('opening the app while an alarm is late prompts the dose once', async () => {
    phone.notifications.state.deliveryDelayMs = 30 * MINUTE_MS;
    phone.setLocalTime('06-10 09:10');
    await phone.updateReminders('all');
    expect(phone.listShownUntil('06-10 11:00')).toHaveLength(1);
  });

  test('a dose marked while its alarm is late is not prompted', async () => {
    phone.notifications.state.deliveryDelayMs = 30 * MINUTE_MS;
    phone.setLocalTime('06-10 09:10');
    await markTaken();
    expect(phone.listShownUntil('06-10 11:00')).toEqual([]);
  });

  test('after a force-stop, opening the app while a dose is due restores the next day', async () => {
    phone.notifications.forceStop();
    phone.setLocalTime('06-10 09:10');
    await phone.updateReminders('launch');
    expect(phone.listShownUntil('06-11 10:00')).toContain('06-11 09:00 Medication');
  });

  test("a tap on yesterday's notification opens yesterday's dose", () => {
    phone.setLocalTime('06-11 08:00');
    expect(findFirstTapPath()).toBe('/health/doses/slot-0_2027-06-10?date=2027-06-10');
  });

  test('a tap on a dose delivered late, past midnight, opens the day that it was due', async () => {
    await phone.saveEdits([buildDailyMedicationEdit(['23:50'])]);
    phone.notifications.state.deliveryDelayMs = 30 * MINUTE_MS;
    phone.setLocalTime('06-11 00:25');
    expect(findFirstTapPath()).toBe('/health/doses/slot-0_2027-06-10?date=2027-06-10');
  });

  test('by default, no part of a notification names the medication', () => {
    expect(phone.listShownUntil('06-10 10:00')).toHaveLength(1);
    expect(JSON.stringify(phone.notifications.listHistory())).not.toContain('Examplol');
  });

  test('with names turned on, the notification names the medication', async () => {
    await phone.saveEdits([buildPreferencesEdit({ medicationNamesInReminders: true })]);
    expect(phone.listShownUntil('06-10 10:00')).toEqual(['06-10 09:00 Examplol']);
  });

  test('a course stops after its end date with the app closed', async () => {
    await phone.saveEdits([buildDailyMedicationEdit(['09:00'], { endDate: '2027-06-11' })]);
    expect(phone.listShownUntil('08-01 00:00')).toEqual([
      '06-10 09:00 Medication',
      '06-11 09:00 Medication',
    ]);
  });

  test('a dose every 30 days asks for the app to be opened before the next one', async () => {
    const frequency = { kind: 'interval', everyDays: 30, anchorDate: '2027-06-10' };
    await phone.saveEdits([buildDailyMedicationEdit(['09:00'], { frequency })]);
    expect(phone.listShownUntil('07-01 00:00')).toEqual([
      '06-10 09:00 Medication',
      '06-24 12:00 Open Steady to keep your reminders',
    ]);
  });
});
