import { LAUNDRY, MORNING, NIGHT_SHIFT, VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import { buildStepMarkEdit } from '@steady/domain/routines/planned-step';
import { findRunDate, loadRoutineRun } from '@steady/domain/routines/routine-run';
import { buildTaskEdit, toTaskDraft } from '@steady/domain/routines/task-draft';
import { loadTodayRecords } from '@steady/domain/routines/today';
import { getPeriodEndingOn, listDates } from '@steady/domain/time/local-date';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildDailyMedicationEdit } from '../support/reminder-edits';
import { FRIDAY, launchRoutineClient, SATURDAY, THURSDAY, ZONES } from '../support/routine-client';

let client;
beforeEach(async () => {
  client = await launchRoutineClient();
});

function createAppointment(date, isoStart) {
  const data = { title: 'Dentist', date, start: Date.parse(isoStart), place: '', notes: '' };
  return client.updateRecord('appointment', 'dentist', { ...data, reminderMin: null });
}

function createTask(date, time) {
  const draft = { ...toTaskDraft(null, date), title: 'Post a letter', time };
  return client.writeEdits([buildTaskEdit('letter', draft, null, client.clock.now())]);
}

describe('agenda', () => {
  test('steps, doses and appointments are in one time order', async () => {
    await client.createRoutine(MORNING);
    await client.writeEdits([VITAMIN_EDIT]);
    await createAppointment(THURSDAY, '2027-06-10T13:00Z');

    expect(await client.describeToday()).toMatchObject({
      current: '08:00 Get dressed',
      pending: ['08:10 Breakfast', '08:20 Vitamin D', '08:30 Brush teeth', '15:00 Dentist'],
    });
  });

  test('an appointment on a later day is shown apart', async () => {
    await createAppointment(SATURDAY, '2027-06-12T13:00Z');
    expect(await client.describeToday()).toMatchObject({
      current: null,
      laterAppointment: 'Dentist',
    });
  });

  test('an unmarked step leaves the current position once it is missed', async () => {
    await client.createRoutine(MORNING);
    client.setLocalTime(THURSDAY, '09:01');

    expect(await client.describeToday()).toMatchObject({
      current: '08:10 Breakfast',
      overdue: ['08:00 Get dressed'],
    });
  });

  test('a long step stays current until it ends', async () => {
    await client.createRoutine({
      name: 'Work',
      steps: [{ title: 'Shift', time: '09:00', durationMin: 240 }],
    });
    client.setLocalTime(THURSDAY, '12:30');
    expect((await client.describeToday()).current).toBe('09:00 Shift');
  });

  test('ten years of marks add nothing to what Today reads', async () => {
    async function countReadRecords() {
      let recordCount = 0;
      const list = async (entity, range) => {
        const records = await client.reader.list(entity, range);
        recordCount += records.length;
        return records;
      };
      await loadTodayRecords({ ...client.reader, list }, ZONES, '2037-06-12');
      return recordCount;
    }
    await client.createRoutine(MORNING);
    const expectedCount = await countReadRecords();

    await client.writeEdits(
      listDates(getPeriodEndingOn('2037-06-10', 3650)).map((date) =>
        buildStepMarkEdit(
          { id: `breakfast_${date}`, stepId: 'breakfast', date },
          'done',
          Date.parse(date),
        ),
      ),
    );

    expect(await countReadRecords()).toBe(expectedCount);
  });
});

describe('midnight', () => {
  const LATE_ROUTINE = { name: 'Late', steps: [{ title: 'Lock up', time: '23:40' }] };

  test("Friday's 23:40 step is still current at 00:10", async () => {
    await client.createRoutine(LATE_ROUTINE);
    client.setLocalTime(SATURDAY, '00:10');
    expect(await client.describeToday()).toMatchObject({
      current: '23:40 Lock up',
      pending: ['23:40 Lock up'],
    });
  });

  test("yesterday's missed step is not carried over", async () => {
    await client.createRoutine(LATE_ROUTINE);
    client.setLocalTime(SATURDAY, '00:41');
    expect(await client.describeToday()).toMatchObject({ pending: [], overdue: [] });
  });

  test.each([
    ['00:31', ['23:30 Examplol']],
    ['05:31', []],
  ])("at %s, last night's unmarked doses are %j", async (time, expectedDoses) => {
    await client.writeEdits([buildDailyMedicationEdit(['23:30'])]);
    client.setLocalTime(FRIDAY, time);
    expect((await client.describeToday()).overdue).toEqual(expectedDoses);
  });

  test.each([
    ['00:10', ['22:00 Start work']],
    ['07:31', ['02:00 Meal break', '06:30 Go home']],
  ])("at %s, a night shift's missed steps are %j", async (time, expectedSteps) => {
    await client.createRoutine(NIGHT_SHIFT);
    client.setLocalTime(FRIDAY, time);
    expect((await client.describeToday()).overdue).toEqual(expectedSteps);
  });

  test("a dose within tonight's shift is listed before midnight", async () => {
    await client.createRoutine(NIGHT_SHIFT);
    await client.writeEdits([buildDailyMedicationEdit(['03:00', '08:00'])]);
    client.setLocalTime(THURSDAY, '21:00');
    const { pending } = await client.describeToday();
    expect(pending).toEqual(['02:00 Meal break', '03:00 Examplol', '06:30 Go home']);
  });

  test('a night shift of 22:00, 02:00 and 06:30 runs in order', async () => {
    await client.createRoutine(NIGHT_SHIFT);
    const currentItems = [];
    for (const [date, time, stepId] of [
      [THURSDAY, '22:00', 'start-work'],
      [FRIDAY, '02:00', 'meal-break'],
      [FRIDAY, '06:30', 'go-home'],
    ]) {
      client.setLocalTime(date, time);
      currentItems.push((await client.describeToday()).current);
      await client.markStep(stepId, 'done', THURSDAY);
    }

    expect(currentItems).toEqual(['22:00 Start work', '02:00 Meal break', '06:30 Go home']);
    expect(await client.computePercent(THURSDAY)).toBe(100);
  });

  test("starting a night shift after midnight continues last night's", async () => {
    await client.createRoutine({ ...NIGHT_SHIFT, days: [4, 5] });
    client.setLocalTime(FRIDAY, '02:00');
    const query = { routineId: 'night-shift', today: FRIDAY, now: client.clock.now() };
    expect(await findRunDate(client.reader, ZONES, query)).toBe(THURSDAY);
  });

  test('a plan started before midnight resumes after it', async () => {
    await client.createRoutine(LAUNDRY);
    client.setLocalTime(FRIDAY, '00:20');
    const now = client.clock.now();
    const query = {
      routineId: 'laundry',
      today: FRIDAY,
      now,
      timer: { date: THURSDAY, endsAt: now },
    };
    expect(await findRunDate(client.reader, ZONES, query)).toBe(THURSDAY);
  });
});

describe('plans with no clock time', () => {
  test('an untimed routine stays on its day and is never missed', async () => {
    await client.createRoutine({ ...LAUNDRY, days: [4] });
    client.setLocalTime(THURSDAY, '23:50');

    expect(await client.describeToday()).toMatchObject({
      current: 'Collect clothes',
      untimed: ['Start the machine', 'Hang clothes'],
    });
    client.setLocalTime(SATURDAY, '12:00');
    expect(await client.computePercent(THURSDAY)).toBeNull();
  });

  test('an on-demand plan is not on Today', async () => {
    await client.createRoutine(LAUNDRY);
    expect((await client.describeToday()).current).toBeNull();
  });

  test('a routine followed on a day off keeps its progress and is not scored', async () => {
    await client.createRoutine({ ...MORNING, days: [1] });
    await client.markStep('get-dressed', 'skipped');

    const run = await loadRoutineRun(client.reader, ZONES, {
      routineId: 'morning',
      date: THURSDAY,
    });

    expect(run.steps.map(({ mark }) => mark?.status)).toEqual(['skipped', undefined, undefined]);
    expect(await client.computePercent(THURSDAY)).toBeNull();
  });
});

describe('one-off tasks', () => {
  test('a task is on its date only', async () => {
    await createTask(FRIDAY, '10:00');
    const days = await Promise.all([THURSDAY, FRIDAY, SATURDAY].map(client.describeSteps));
    expect(days).toEqual([[], ['10:00 Post a letter upcoming'], []]);
  });

  test('a task added on a low-energy day is on Today', async () => {
    await client.updateRecord('lowEnergyDay', THURSDAY, { date: THURSDAY });
    await createTask(THURSDAY, '');
    expect((await client.describeToday()).current).toBe('Post a letter');
  });

  test('a task made after its time is never missed', async () => {
    client.setLocalTime(THURSDAY, '14:00');
    await createTask(THURSDAY, '10:00');
    expect(await client.describeSteps(THURSDAY)).toEqual(['10:00 Post a letter unscored']);
  });
});
