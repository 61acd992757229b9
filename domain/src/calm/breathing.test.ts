import { expect, test } from 'vitest';
import { getBreathState } from './breathing';

test.each([
  ['slow', 0, { breathNumber: 1, phase: 'inhale', remainingMs: 4000, fullness: 0 }],
  ['slow', 4000, { breathNumber: 1, phase: 'exhale', remainingMs: 6000, fullness: 1 }],
  ['slow', 27_000, { breathNumber: 3, phase: 'exhale', remainingMs: 3000, fullness: 0.5 }],
  ['withHold', 5000, { breathNumber: 1, phase: 'hold', remainingMs: 3000, fullness: 1 }],
])('the state of pace %s after %i ms', (pace, elapsedMs, expected) => {
  expect(getBreathState(pace, elapsedMs)).toEqual(expected);
});
