import { expect, test } from 'vitest';
import { computeDailyIntensities, computeMeanIntensity, countTriggers } from './emotion-statistics';

test('Monday 4 and 2, Tuesday none and Wednesday 5 chart as 3, a gap and 5', () => {
  const entries = [
    { date: '2027-06-07', intensity: 4 },
    { date: '2027-06-07', intensity: 2 },
    { date: '2027-06-09', intensity: 5 },
  ];
  const period = { firstDate: '2027-06-07', lastDate: '2027-06-09' };
  expect(computeDailyIntensities(entries, period).map(({ mean }) => mean)).toEqual([3, null, 5]);
});

test('an entry with no intensity does not lower the mean', () => {
  expect(computeMeanIntensity([{ intensity: 4 }, { intensity: null }])).toEqual({
    mean: 4,
    entryCount: 1,
  });
});

test('triggers are ranked by their count over all spellings', () => {
  const entries = ['Bus', 'Bus', 'Noise', 'noise', 'NOISE', ''].map((trigger) => ({ trigger }));
  expect(countTriggers(entries)).toEqual([
    { tag: 'Noise', count: 3 },
    { tag: 'Bus', count: 2 },
  ]);
});
