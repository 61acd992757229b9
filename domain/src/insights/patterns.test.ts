import { expect, test } from 'vitest';
import { addDays } from '../time/local-date';
import { findPatterns } from './patterns';

const buildZones = (zone) => [{ from: -Infinity, value: zone }];

/** Each row is `[count, fields]`. Entries fall on consecutive days unless `fields` has a date. */
function buildEntries(...rows) {
  return rows
    .flatMap(([count, fields]) => Array.from({ length: count }, () => fields))
    .map(({ utcTime = '10:00', ...fields }, index) => {
      const date = fields.date ?? addDays('2027-05-12', index);
      return { date, at: Date.parse(`${date}T${utcTime}Z`), trigger: '', behaviors: [], ...fields };
    });
}

test('a pattern carries the counts on both sides of its comparison', () => {
  const entries = buildEntries(
    [4, { emotion: 'overwhelmed', trigger: 'Noise' }],
    [3, { emotion: 'overwhelmed', trigger: 'NOISE' }],
    [1, { emotion: 'overwhelmed' }],
    [2, { emotion: 'calm', trigger: 'noise' }],
    [17, { emotion: 'calm' }],
  );
  expect(findPatterns(entries, [], buildZones('UTC'))).toEqual([
    {
      kind: 'emotion',
      outcome: 'overwhelmed',
      factor: { kind: 'trigger', value: 'Noise' },
      groupMatchCount: 7,
      groupSize: 8,
      otherMatchCount: 2,
      otherSize: 19,
    },
  ]);
});

test('four check-ins with an emotion are too few, however well they agree', () => {
  const entries = buildEntries(
    [4, { emotion: 'angry', trigger: 'Noise' }],
    [20, { emotion: 'calm' }],
  );
  expect(findPatterns(entries, [], buildZones('UTC'))).toEqual([]);
});

test('many check-ins on one hard day are not a pattern', () => {
  const entries = buildEntries(
    [12, { emotion: 'angry', trigger: 'Noise', date: '2027-05-17' }],
    [18, { emotion: 'calm' }],
  );
  expect(findPatterns(entries, [], buildZones('UTC'))).toEqual([]);
});

test("the time of day is read in the owner's zone", () => {
  const entries = buildEntries(
    [8, { emotion: 'anxious', utcTime: '15:00' }],
    [16, { emotion: 'notSure', utcTime: '21:00' }],
  );
  expect(findPatterns(entries, [], buildZones('America/Mexico_City'))).toMatchObject([
    { outcome: 'anxious', factor: { kind: 'dayPart', value: 'morning' } },
  ]);
});
