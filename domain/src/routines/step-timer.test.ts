import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../time/clock';
import { extendTimer, findUpcomingStep, readTimer, resumeOrStartTimer } from './step-timer';

const STEP = {
  routineId: 'r',
  stepId: 'a',
  date: '2027-06-10',
  dueAt: null,
  step: { durationMin: 10 },
};
const TIMER = resumeOrStartTimer(STEP, undefined, 0);

test.each([
  [4, 'running', 6],
  [8, 'ending', 2],
  [15, 'ended', 0],
])('after %i minutes a 10-minute timer is %s with %i left', (elapsedMin, phase, remainingMin) => {
  expect(readTimer(TIMER, elapsedMin * MINUTE_MS)).toMatchObject({ phase, remainingMin });
});

test('in whole minutes the fraction does not change within a minute', () => {
  expect(readTimer(TIMER, 4.5 * MINUTE_MS, { inWholeMinutes: true }).remainingFraction).toBe(0.6);
});

test.each([
  [4, 11],
  [40, 5],
])('more time after %i minutes leaves %i', (elapsedMin, expectedMin) => {
  const now = elapsedMin * MINUTE_MS;
  expect(readTimer(extendTimer(TIMER, now), now).remainingMin).toBe(expectedMin);
});

test('the same step resumes its timer', () => {
  expect(resumeOrStartTimer(STEP, TIMER, HOUR_MS)).toBe(TIMER);
});

test.each([
  ['another step', { stepId: 'b' }],
  ['another date', { date: '2027-06-11' }],
  ['a step that was opened long before it came due', { dueAt: HOUR_MS }],
])('%s starts a new timer', (_name, fields) => {
  expect(resumeOrStartTimer({ ...STEP, ...fields }, TIMER, HOUR_MS).startedAt).toBe(HOUR_MS);
});

test.each([
  [{}, true],
  [{ dueAt: 2 * MINUTE_MS + 1 }, false],
  [{ dueAt: 0 }, false],
  [{ dueAt: null }, false],
  [{ isResting: true }, false],
  [{ mark: { status: 'done' } }, false],
  [{ routine: { changeNotice: false } }, false],
])('a step due in two minutes with %j is upcoming: %s', (overrides, expected) => {
  const step = { ...STEP, dueAt: 2 * MINUTE_MS, routine: { changeNotice: true }, ...overrides };
  expect(findUpcomingStep([step], 0) === step).toBe(expected);
});
