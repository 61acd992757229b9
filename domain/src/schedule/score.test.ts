import { expect, test } from 'vitest';
import { computeScore } from './score';

test.each([
  [{ upcoming: 2, due: 1 }, 0, 0, null],
  [{ skipped: 1, missed: 2 }, 0, 3, 0],
  [{ done: 23, skipped: 7, missed: 10, due: 2, unscored: 3 }, 23, 40, 58],
  [{ taken: 6, skipped: 1, missed: 1, due: 1 }, 6, 8, 75],
  [{ done: 2, missed: 8 }, 2, 10, 20],
])('scores %j', (counts, numerator, denominator, percent) => {
  const statuses = Object.entries(counts).flatMap(([status, count]) => Array(count).fill(status));
  expect(computeScore(statuses)).toEqual({ numerator, denominator, percent });
});
