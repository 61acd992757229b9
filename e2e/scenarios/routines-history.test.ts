import { MORNING, NIGHT_SHIFT } from '@steady/dev/testing/routine-edits';
import { buildEraseHistoryEdits } from '@steady/domain/routines/erase-history';
import {
  buildDeleteEdits,
  buildRestoreEdits,
  loadSavedRoutines,
} from '@steady/domain/routines/saved-routine';
import { beforeEach, describe, expect, test } from 'vitest';
import { FRIDAY, launchRoutineClient, SATURDAY, THURSDAY, ZONES } from '../support/routine-client';

const THURSDAY_STEPS = [
  '08:00 Get dressed done',
  '08:10 Breakfast skipped',
  '08:30 Brush teeth missed',
];
let client;
let saved;

beforeEach(async () => {
  client = await launchRoutineClient();
  await client.createRoutine(MORNING);
  [saved] = await loadSavedRoutines(client.reader);
  client.setLocalTime(THURSDAY, '08:15');
  await client.markStep('get-dressed', 'done');
  await client.markStep('breakfast', 'skipped');
  client.setLocalTime(THURSDAY, '12:00');
});

test.each([
  ['renaming a step', () => client.updateRecord('routineStep', 'breakfast', { title: 'Brunch' })],
  ['moving a step', () => client.updateRecord('routineStep', 'brush-teeth', { time: '20:00' })],
  ['removing a step', () => client.updateRecord('routineStep', 'brush-teeth', null)],
  ['changing the days', () => client.updateRecord('routine', 'morning', { days: [1] })],
  ['pausing', () => client.updateRecord('routine', 'morning', { active: false })],
  ['deleting', () => client.writeEdits(buildDeleteEdits(saved))],
])('%s leaves what was already due', async (_name, editRoutine) => {
  await editRoutine();
  expect(await client.describeSteps(THURSDAY)).toEqual(THURSDAY_STEPS);
});

test('the days of a pause stay empty after resuming', async () => {
  await client.updateRecord('routine', 'morning', { active: false });
  client.setLocalTime(SATURDAY, '07:00');
  await client.updateRecord('routine', 'morning', { active: true });

  expect(await client.describeSteps(FRIDAY)).toEqual([]);
  expect(await client.describeSteps(SATURDAY)).toHaveLength(3);
});

test('undoing a deletion restores the coming days', async () => {
  await client.writeEdits(buildDeleteEdits(saved));
  expect(await client.describeSteps(FRIDAY)).toEqual([]);

  await client.writeEdits(buildRestoreEdits(saved));

  expect(await client.describeSteps(FRIDAY)).toHaveLength(3);
});

test('a step moved before it is due has one row and is not missed at its old time', async () => {
  await client.createRoutine({ name: 'Afternoon', steps: [{ title: 'Walk', time: '14:00' }] });
  client.setLocalTime(THURSDAY, '13:00');
  await client.updateRecord('routineStep', 'walk', { time: '15:30' });
  client.setLocalTime(THURSDAY, '15:01');

  expect(await client.describeSteps(THURSDAY)).toEqual([...THURSDAY_STEPS, '15:30 Walk upcoming']);
});

test('a step marked offline after its removal elsewhere still counts', async () => {
  await client.updateRecord('routineStep', 'brush-teeth', null);
  client.setLocalTime(FRIDAY, '08:35');
  await client.markStep('brush-teeth', 'done');

  expect(await client.describeSteps(FRIDAY)).toContain('08:30 Brush teeth done');
});

describe('erasing history', () => {
  async function eraseOnFriday(time) {
    client.setLocalTime(FRIDAY, time);
    await client.writeEdits(await buildEraseHistoryEdits(client.reader, ZONES, FRIDAY));
  }

  test('deletes earlier marks and revisions', async () => {
    await eraseOnFriday('07:00');
    const entities = ['stepCompletion', 'routineRevision', 'routineStepRevision'];
    const records = await Promise.all(entities.map((entity) => client.reader.list(entity)));
    expect(records.flat()).toEqual([]);
  });

  test('does not turn erased days into missed days', async () => {
    await eraseOnFriday('07:00');
    expect(await client.describeSteps(THURSDAY)).toEqual([]);
  });

  test("keeps today's steps", async () => {
    await eraseOnFriday('07:00');
    expect(await client.describeSteps(FRIDAY)).toHaveLength(3);
  });

  test('keeps the rest of a night shift', async () => {
    await client.createRoutine(NIGHT_SHIFT);
    client.setLocalTime(FRIDAY, '02:00');
    await client.markStep('meal-break', 'done', THURSDAY);
    await eraseOnFriday('03:00');

    expect(await client.describeSteps(THURSDAY)).toEqual([
      '02:00 Meal break done',
      '06:30 Go home upcoming',
    ]);
  });
});
