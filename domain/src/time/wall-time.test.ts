import { expect, test } from 'vitest';
import { addMinutes, parseWallTime } from './wall-time';

test.each([
  ['8', '08:00'],
  ['8:5', '08:05'],
  ['08.30', '08:30'],
  ['830', '08:30'],
  ['2030', '20:30'],
  [' 8 30 ', '08:30'],
  ['8h30', '08:30'],
  ['20:30 h', '20:30'],
  ['8:30 pm', '20:30'],
  ['8:30\u202fPM', '20:30'],
  ['8:30 p. m.', '20:30'],
  ['20:30 pm', '20:30'],
  ['12 am', '00:00'],
  ['12pm', '12:00'],
])('parses %j as %s', (input, expected) => {
  expect(parseWallTime(input)).toBe(expected);
});

test.each(['', 'soon', '24:00', '8:60', '13 am', '0 pm', '12345'])('rejects %j', (input) => {
  expect(parseWallTime(input)).toBeNull();
});

test('adding minutes wraps at midnight', () => {
  expect(addMinutes('23:50', 25)).toBe('00:15');
});
