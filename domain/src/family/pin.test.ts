import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/clock';
import { attemptPin, createStoredPin } from './pin';

const NOW = Date.parse('2027-06-10T08:00Z');
const buildStored = (failureCount) => ({
  ...createStoredPin('2468', 'salt'),
  failureCount,
  lastFailureAt: NOW,
});

test('the correct PIN is accepted and clears the failures', () => {
  expect(attemptPin(buildStored(4), '2468', NOW)).toMatchObject({
    isCorrect: true,
    nextStored: { failureCount: 0 },
  });
});

test.each([
  [4, 0],
  [5, MINUTE_MS],
  [6, 2 * MINUTE_MS],
  [40, HOUR_MS],
])('failure %i starts a lockout of %i ms', (failureCount, waitMs) => {
  const attempt = attemptPin(buildStored(failureCount - 1), '0000', NOW + DAY_MS);
  expect(attempt).toMatchObject({ isCorrect: false, waitMs });
});

test('a lockout refuses the correct PIN until it ends', () => {
  expect(attemptPin(buildStored(5), '2468', NOW + MINUTE_MS - 1).isCorrect).toBe(false);
  expect(attemptPin(buildStored(5), '2468', NOW + MINUTE_MS).isCorrect).toBe(true);
});

test('an attempt during a lockout does not lengthen it', () => {
  expect(attemptPin(buildStored(5), '0000', NOW + 1).nextStored).toEqual(buildStored(5));
});

test('setting the clock back does not lengthen a lockout', () => {
  expect(attemptPin(buildStored(5), '2468', NOW - DAY_MS).waitMs).toBe(MINUTE_MS);
});
