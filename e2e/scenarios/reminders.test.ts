import { recordZoneChange } from '@steady/app/data/session/record-zone-change';
import { managedOwnerIdsValue } from '@steady/app/data/session/workspace';
import { reminderHoldValue } from '@steady/app/features/reminders/reminder-hold';
import { reminderStatusValue } from '@steady/app/features/reminders/reminder-status';
import { buildAppointmentEdit } from '@steady/dev/testing/health-edits';
import { buildAdjustmentEdit } from '@steady/domain/routines/adjustments';
import { buildWallTime } from '@steady/domain/time/wall-time';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildDailyMedicationEdit,
  buildDailyRoutineEdits,
  buildPreferencesEdit,
} from '../support/reminder-edits';
import { launchOfflinePhone } from '../support/reminder-phone';

const MORNING = buildDailyRoutineEdits({ Shower: '08:00', Breakfast: '08:30' });
const MORNING_RUN = { routineId: 'morning', date: '2027-06-10' };
const SEPTEMBER_APPOINTMENT = { date: '2027-09-01', start: Date.parse('2027-09-01T15:00+02:00') };

describe.each(['ios', 'android'])('on %s', (platform) => {
  let phone;
  beforeEach(async () => {
    phone = await launchOfflinePhone(platform);
  });

  test('a time in the spring gap fires once at 03:30, and at 02:30 the next day', async () => {
    phone.setLocalTime('03-27 12:00');
    await phone.saveEdits(buildDailyRoutineEdits({ Feed: '02:30' }));
    expect(phone.listShownUntil('03-29 12:00')).toEqual(['03-28 03:30 Feed', '03-29 02:30 Feed']);
  });

  test('a step made in Madrid fires at its local time in Mexico City', async () => {
    await recordZoneChange(phone.workspace, phone.personId, phone.device);
    await phone.saveEdits(buildDailyRoutineEdits({ Walk: '15:00' }));
    phone.device.system.settings.zone = phone.notifications.state.zone = 'America/Mexico_City';
    await recordZoneChange(phone.workspace, phone.personId, phone.device);
    await phone.updateReminders('changes');
    expect(phone.listShownUntil('06-11 20:00')).toEqual(['06-10 15:00 Walk', '06-11 15:00 Walk']);
  });

  test('a step moved before its time fires once, at the new time', async () => {
    await phone.saveEdits(buildDailyRoutineEdits({ Walk: '14:00' }));
    phone.setLocalTime('06-10 13:00');
    await phone.saveEdits(buildDailyRoutineEdits({ Walk: '15:30' }));
    expect(phone.listShownUntil('06-10 23:00')).toEqual(['06-10 15:30 Walk']);
  });

  test('12 steps and 4 doses a day all fire through a week with the app closed', async () => {
    const steps = Array.from({ length: 12 }, (_, index) => [
      `Step ${index}`,
      buildWallTime(8 + index, 15),
    ]);
    await phone.saveEdits([
      ...buildDailyRoutineEdits(Object.fromEntries(steps)),
      buildDailyMedicationEdit(['08:00', '12:00', '16:00', '20:00']),
    ]);
    expect(phone.listShownUntil('06-17 07:00')).toHaveLength(7 * 16);
  });

  test('running late moves only that day', async () => {
    const delays = [{ at: phone.device.clock.now(), delayMin: 15 }];
    await phone.saveEdits([...MORNING, buildAdjustmentEdit(MORNING_RUN, { delays })]);
    expect(phone.listShownUntil('06-11 08:20')).toEqual([
      '06-10 08:15 Shower',
      '06-10 08:45 Breakfast',
      '06-11 08:00 Shower',
    ]);
  });

  test('a rested routine is silent for that day only', async () => {
    await phone.saveEdits(MORNING);
    await phone.saveEdits([buildAdjustmentEdit(MORNING_RUN, { isResting: true })]);
    expect(phone.listShownUntil('06-11 08:20')).toEqual(['06-11 08:00 Shower']);
  });

  test('a hold delays a step to its end and lets medication through', async () => {
    await phone.localValues.set(reminderHoldValue, Date.parse('2027-06-10T08:20+02:00'));
    await phone.saveEdits([...MORNING, buildDailyMedicationEdit(['08:10'])]);
    expect(phone.listShownUntil('06-10 09:00')).toEqual([
      '06-10 08:10 Medication',
      '06-10 08:20 Shower',
      '06-10 08:30 Breakfast',
    ]);
  });

  test('"only when a routine starts" keeps the first step', async () => {
    await phone.saveEdits([...MORNING, buildPreferencesEdit({ remindAtRoutineStartOnly: true })]);
    expect(phone.listShownUntil('06-10 09:00')).toEqual(['06-10 08:00 Shower']);
  });

  test('with sound off, reminders use the quiet channel', async () => {
    await phone.saveEdits([...MORNING, buildPreferencesEdit({ sound: false })]);
    phone.setLocalTime('06-10 08:10');
    expect(phone.notifications.listHistory()).toMatchObject([{ channel: 'quietReminders' }]);
  });

  test('with several people on the device, each reminder names its owner', async () => {
    await phone.localValues.set(managedOwnerIdsValue, ['child']);
    await phone.saveEdits([
      buildDailyMedicationEdit(['07:30']),
      buildPreferencesEdit({ displayName: 'Sam' }),
    ]);
    await phone.saveEdits([...MORNING, buildPreferencesEdit({ displayName: 'Mia' })], 'child');
    expect(phone.listShownUntil('06-10 08:10')).toEqual([
      '06-10 07:30 Sam: Medication',
      '06-10 08:00 Mia: Shower',
    ]);
  });

  test.each([
    ['months ahead', {}, '09-01 14:00 Dentist'],
    ['that lasts all day', { start: null, reminderMin: 1440 }, '08-31 09:00 Dentist'],
    ['marked "Only me"', { onlyMe: true }, '09-01 14:00 Appointment'],
  ])('an appointment %s has one reminder', async (_name, fields, expected) => {
    await phone.saveEdits([
      buildAppointmentEdit('dentist', { ...SEPTEMBER_APPOINTMENT, ...fields }),
    ]);
    expect(phone.listShownUntil('09-02 00:00')).toEqual([expected]);
  });

  test('a full update restores the alarms that a force-stop removed', async () => {
    await phone.saveEdits(MORNING);
    phone.notifications.forceStop();
    await phone.updateReminders('all');
    expect(phone.listShownUntil('06-10 08:10')).toEqual(['06-10 08:00 Shower']);
  });

  test('a failed read is reported and keeps the scheduled reminders', async () => {
    await phone.saveEdits(MORNING);
    await phone.database.close();
    await phone.updateReminders('changes');
    expect(phone.localValues.get(reminderStatusValue).hasFailed).toBe(true);
    expect(phone.listShownUntil('06-10 08:10')).toEqual(['06-10 08:00 Shower']);
  });
});
