import { expect, test } from 'vitest';
import { MINUTE_MS } from '../time/clock';
import {
  finishCountdown,
  formatRemainingTime,
  getElapsedMs,
  isCountdownExpired,
  startCountdown,
  togglePause,
} from './countdown';

const toMs = (minuteCount) => minuteCount * MINUTE_MS;
const countdown = startCountdown(toMs(10), 0);

test.each([
  [4, 4],
  [15, 10],
  [-60, 0],
])('at minute %i of the clock, %i of 10 minutes have elapsed', (minute, expected) => {
  expect(getElapsedMs(countdown, toMs(minute))).toBe(toMs(expected));
});

test('paused time does not count', () => {
  const resumed = togglePause(togglePause(countdown, toMs(2)), toMs(30));
  expect(getElapsedMs(resumed, toMs(31))).toBe(toMs(3));
});

test('finishing early keeps the elapsed time', () => {
  expect(getElapsedMs(finishCountdown(countdown, toMs(3)), toMs(9))).toBe(toMs(3));
});

test('a countdown expires an hour after its end', () => {
  expect([70, 71].map((minute) => isCountdownExpired(countdown, toMs(minute)))).toEqual([
    false,
    true,
  ]);
});

test('the remaining time is rounded up to a second', () => {
  expect([1, 59_001, 0].map(formatRemainingTime)).toEqual(['0:01', '1:00', '0:00']);
});
