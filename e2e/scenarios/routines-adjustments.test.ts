import { MORNING, NIGHT_SHIFT, VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import {
  buildAdjustmentEdit,
  buildLowEnergyEdit,
  computeStartNowDelay,
} from '@steady/domain/routines/adjustments';
import { loadDayPlan } from '@steady/domain/routines/day-plan';
import { loadWeekAhead } from '@steady/domain/routines/week-ahead';
import { beforeEach, describe, expect, test } from 'vitest';
import { FRIDAY, launchRoutineClient, THURSDAY, ZONES } from '../support/routine-client';

const MORNING_RUN = { routineId: 'morning', date: THURSDAY };
let client;

beforeEach(async () => {
  client = await launchRoutineClient();
  await client.createRoutine(MORNING);
  await client.writeEdits([VITAMIN_EDIT]);
});

const delayRun = (delayMin, run = MORNING_RUN) =>
  client.writeEdits([buildAdjustmentEdit(run, { delays: [{ at: client.clock.now(), delayMin }] })]);
const markRunResting = (run = MORNING_RUN) =>
  client.writeEdits([buildAdjustmentEdit(run, { isResting: true })]);
const setLowEnergy = (isOn = true) => client.writeEdits([buildLowEnergyEdit(THURSDAY, isOn)]);

describe('Running late', () => {
  test('moves the unmarked steps, and neither a marked step nor a dose', async () => {
    client.setLocalTime(THURSDAY, '08:05');
    await client.markStep('get-dressed', 'done');
    await delayRun(30);

    expect(await client.describeToday()).toMatchObject({
      finished: ['08:00 Get dressed'],
      current: '08:20 Vitamin D',
      pending: ['08:40 Breakfast', '09:00 Brush teeth'],
    });
  });

  test('a moved step keeps its new time once it is marked', async () => {
    await delayRun(30);
    client.setLocalTime(THURSDAY, '08:35');
    await client.markStep('get-dressed', 'done');
    expect(await client.describeSteps(THURSDAY)).toContain('08:30 Get dressed done');
  });

  test('leaves a step that would be missed even after the delay', async () => {
    client.setLocalTime(THURSDAY, '09:25');
    await delayRun(10);
    expect(await client.describeSteps(THURSDAY)).toEqual([
      '08:00 Get dressed missed',
      '08:10 Breakfast missed',
      '08:40 Brush teeth due',
    ]);
  });

  test('"Start now" moves an overdue routine to the current minute', async () => {
    client.setLocalTime(THURSDAY, '10:17');
    const { runs } = await loadDayPlan(client.reader, ZONES, THURSDAY);
    await delayRun(computeStartNowDelay(runs[0].steps, client.clock.now()));

    expect(await client.describeSteps(THURSDAY)).toEqual([
      '10:17 Get dressed due',
      '10:27 Breakfast upcoming',
      '10:47 Brush teeth upcoming',
    ]);
  });

  test("moves the rest of last night's shift", async () => {
    await client.createRoutine(NIGHT_SHIFT);
    client.setLocalTime(FRIDAY, '02:05');
    await delayRun(30, { routineId: 'night-shift', date: THURSDAY });
    expect((await client.describeToday()).current).toBe('02:30 Meal break');
  });
});

describe('planned rest', () => {
  test('a low-energy day keeps only essential steps and medication', async () => {
    await setLowEnergy();
    expect(await client.describeToday()).toMatchObject({
      current: '08:10 Breakfast',
      pending: ['08:20 Vitamin D'],
    });
  });

  test('a low-energy day with its essential step done scores 100%', async () => {
    await setLowEnergy();
    await client.markStep('breakfast', 'done');
    client.setLocalTime(FRIDAY, '07:00');
    expect(await client.computePercent(THURSDAY)).toBe(100);
  });

  test('ending a low-energy day restores the steps', async () => {
    await setLowEnergy();
    await setLowEnergy(false);
    expect(await client.describeSteps(THURSDAY)).toHaveLength(3);
  });

  test('"Not today" keeps what was done and counts nothing as missed', async () => {
    await client.markStep('get-dressed', 'done');
    await markRunResting();
    client.setLocalTime(FRIDAY, '07:00');
    expect(await client.describeSteps(THURSDAY)).toEqual(['08:00 Get dressed done']);
  });
});

test.each([
  ['Running late', () => delayRun(30)],
  ['Low-energy day', () => setLowEnergy()],
  ['Not today', () => markRunResting()],
])('%s does not change the next day', async (_name, adjustDay) => {
  const expectedSteps = await client.describeSteps(FRIDAY);
  await adjustDay();
  expect(await client.describeSteps(FRIDAY)).toEqual(expectedSteps);
});

describe('look ahead', () => {
  const LATER_THURSDAY = '2027-06-24';

  async function listTomorrowDifferences(today = LATER_THURSDAY) {
    const [{ steps }] = await loadWeekAhead(client.reader, ZONES, today);
    return steps.flatMap(({ stepId, difference }) =>
      difference ? [{ stepId, ...difference }] : [],
    );
  }

  beforeEach(() => client.setLocalTime(LATER_THURSDAY, '12:00'));

  test('a usual day has no differences', async () => {
    expect(await listTomorrowDifferences()).toEqual([]);
  });

  test('the first week has no usual to differ from', async () => {
    expect(await listTomorrowDifferences(THURSDAY)).toEqual([]);
  });

  test.each([
    [{ time: '08:45' }, { kind: 'moved', usualTime: '08:30' }],
    [{ title: 'Floss' }, { kind: 'added' }],
    [null, { kind: 'removed' }],
  ])('the edit %j is marked as %j', async (data, expected) => {
    await client.updateRecord('routineStep', 'brush-teeth', data);
    expect(await listTomorrowDifferences()).toEqual([{ stepId: 'brush-teeth', ...expected }]);
  });

  test('planned rest is marked', async () => {
    await markRunResting({ routineId: 'morning', date: '2027-06-25' });
    expect(await listTomorrowDifferences()).toContainEqual({
      stepId: 'breakfast',
      kind: 'resting',
    });
  });

  test('a dose at a new time is marked', async () => {
    await client.updateRecord('medication', 'vitamin', {
      times: [{ slotId: 'vitamin-slot', time: '21:00' }],
    });
    const [{ doses }] = await loadWeekAhead(client.reader, ZONES, LATER_THURSDAY);
    expect(doses[0].difference).toEqual({ kind: 'moved', usualTime: '08:20' });
  });

  test('the day on which the clocks change is marked', async () => {
    const days = await loadWeekAhead(client.reader, ZONES, '2027-10-28');
    expect(days.filter((day) => day.hasClockChange).map(({ date }) => date)).toEqual([
      '2027-10-31',
    ]);
  });
});
