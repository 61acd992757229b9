import { expect, test } from 'vitest';
import { COUNTRIES } from './countries';
import { getEmergencyNumber, hasChangedCountry, suggestCountry } from './emergency-number';
import { parsePhoneNumber } from './phone-number';

test.each([
  [null, null],
  [{ countryCode: 'AU', customNumber: '' }, '000'],
  [{ countryCode: 'GB', customNumber: '112' }, '112'],
  [{ countryCode: 'ZZ', customNumber: '' }, null],
])('the emergency number for %o is %s', (settings, expected) => {
  expect(getEmergencyNumber(settings)).toBe(expected);
});

test.each([
  ['Europe/Madrid', 'US', 'ES'],
  ['America/Argentina/Salta', null, 'AR'],
  ['UTC', 'MX', 'MX'],
  ['Asia/Tokyo', 'JP', null],
])('zone %s with region %s suggests %s', (zone, regionCode, expected) => {
  expect(suggestCountry({ zone, regionCode })).toBe(expected);
});

test.each([
  ['Europe/London', true],
  ['Atlantic/Canary', false],
  ['Europe/Madrid', false],
])('after confirming Spain, zone %s asks again: %s', (zone, expected) => {
  const settings = { countryCode: 'ES', customNumber: '', zone: 'Europe/Madrid' };
  expect(hasChangedCountry(settings, zone)).toBe(expected);
});

test('every number in the table can be dialed', () => {
  const numbers = Object.values(COUNTRIES).flatMap(
    ({ emergencyNumber, serviceNumbers = {}, crisisLines = [] }) => [
      emergencyNumber,
      ...Object.values(serviceNumbers),
      ...crisisLines.flatMap((line) => [line.callNumber, line.textNumber].filter(Boolean)),
    ],
  );
  expect(numbers.filter((number) => !parsePhoneNumber(number))).toEqual([]);
});
