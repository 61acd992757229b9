import { describe, expect, test } from 'vitest';
import {
  appendStep,
  EMPTY_ROUTINE_DRAFT,
  EMPTY_STEP_DRAFT,
  routineDraftSchema,
  swapSteps,
} from './routine-draft';

/** Each entry is "id time durationMin". */
function parseSteps(...entries) {
  return entries.map((entry) => {
    const [id, time, durationMin] = entry.split(' ');
    return { ...EMPTY_STEP_DRAFT, id, title: id, time, durationMin: Number(durationMin) };
  });
}

describe('appendStep', () => {
  test.each([
    ['a 08:00 25', '08:25'],
    ['a 23:50 20', '00:10'],
    ['a 09:00 NaN', '09:00'],
  ])('after "%s" a new step starts at %s', (last, expectedTime) => {
    expect(appendStep(parseSteps(last), { id: 'b' })[1].time).toBe(expectedTime);
  });
});

describe('swapSteps', () => {
  test('the pair keeps its start and its pause', () => {
    const steps = parseSteps('a 08:00 5', 'b 08:15 20', 'c 08:35 5');
    expect(swapSteps(steps, 0)).toEqual(parseSteps('b 08:00 20', 'a 08:30 5', 'c 08:35 5'));
  });

  test('an overlapping step is not moved past the step after the pair', () => {
    const steps = parseSteps('a 08:00 5', 'b 08:05 120', 'c 08:30 5');
    expect(swapSteps(steps, 0)[1].time).toBe('08:30');
  });

  test('a pair that spans midnight keeps its span', () => {
    const steps = parseSteps('a 22:00 30', 'b 02:00 30');
    expect(swapSteps(steps, 0)).toEqual(parseSteps('b 22:00 30', 'a 02:00 30'));
  });
});

describe('routineDraftSchema', () => {
  function listInvalidPaths(fields) {
    const draft = {
      ...EMPTY_ROUTINE_DRAFT,
      name: 'Morning',
      steps: parseSteps('a 08:00 5'),
      ...fields,
    };
    return (
      routineDraftSchema.safeParse(draft).error?.issues.map(({ path }) => path.join('.')) ?? []
    );
  }

  test.each([
    ['a blank name', { name: ' ' }, 'name'],
    ['no days', { days: [] }, 'days'],
    ['no steps', { steps: [] }, 'steps'],
    ['an unclear time', { steps: parseSteps('a soon 5') }, 'steps.0.time'],
    ['a duration over four hours', { steps: parseSteps('a 08:00 241') }, 'steps.0.durationMin'],
    [
      'a second midnight',
      { steps: parseSteps('a 22:00 5', 'b 02:00 5', 'c 01:00 5') },
      'steps.2.time',
    ],
  ])('rejects %s', (_name, fields, expectedPath) => {
    expect(listInvalidPaths(fields)).toEqual([expectedPath]);
  });

  test('ignores the hidden days and times of an on-demand plan', () => {
    const fields = { scheduleKind: 'onDemand', days: [], steps: parseSteps('a soon 5') };
    expect(listInvalidPaths(fields)).toEqual([]);
  });
});
