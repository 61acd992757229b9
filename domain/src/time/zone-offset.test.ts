import { expect, test } from 'vitest';
import { HOUR_MS } from './clock';
import { parseOffset } from './zone-offset';

const THURSDAY_22_UTC = Date.parse('2027-06-10T22:00Z');

test.each([
  ['Fri 12:00:00 AM', 2],
  ['Fri, 12:00:00\u202fAM', 2],
  ['Fri 0:00:00 am', 2],
  ['Fri 00:00:00', 2],
  ['Fri 24:00:00', 2],
  ['Thu 12:00:00 PM', -10],
  ['Thu 7:30:00 PM', -2.5],
  ['Thu 19:30:00', -2.5],
])('%j at 22:00 UTC on a Thursday is an offset of %d hours', (clockText, expectedHours) => {
  expect(parseOffset(clockText, THURSDAY_22_UTC)).toBe(expectedHours * HOUR_MS);
});

test('unrecognized text throws rather than giving a wrong offset', () => {
  expect(() => parseOffset('jue 19.30.00', THURSDAY_22_UTC)).toThrow(RangeError);
});
