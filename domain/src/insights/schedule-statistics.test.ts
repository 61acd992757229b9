import { expect, test } from 'vitest';
import { computeDailyScores, isAwaitingSync, scoreOccurrences } from './schedule-statistics';

const NOW = Date.parse('2027-06-10T12:00Z');

function buildOccurrence(date, time, status = null) {
  const dueAt = Date.parse(`${date}T${time}Z`);
  return { date, dueAt, isScored: true, mark: status && { status, at: dueAt } };
}

const occurrences = [
  buildOccurrence('2027-06-08', '08:00', 'done'),
  buildOccurrence('2027-06-10', '08:00', 'skipped'),
  buildOccurrence('2027-06-10', '09:00'),
  buildOccurrence('2027-06-10', '10:00'),
  buildOccurrence('2027-06-10', '18:00'),
];

test('a day with nothing due is a gap, and a day with nothing done is 0%', () => {
  const period = { firstDate: '2027-06-08', lastDate: '2027-06-10' };
  const scores = computeDailyScores(occurrences, period, NOW);
  expect(scores.map(({ percent }) => percent)).toEqual([100, null, 0]);
});

test("a period pools its counts instead of averaging its days' percentages", () => {
  expect(scoreOccurrences(occurrences, NOW)).toEqual({ numerator: 1, denominator: 4, percent: 25 });
});

test.each([
  ['09:59', true],
  ['10:00', false],
])('with 10:00 unmarked and a last sync at %s, isAwaitingSync is %s', (time, expected) => {
  expect(isAwaitingSync(occurrences, Date.parse(`2027-06-10T${time}Z`), NOW)).toBe(expected);
});
