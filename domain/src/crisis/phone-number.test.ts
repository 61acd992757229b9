import { expect, test } from 'vitest';
import { formatTelUrl, parsePhoneNumber } from './phone-number';

test.each([
  ['07700 900123', 'tel:07700900123'],
  ['+44 (0)7700 900123', 'tel:+447700900123'],
  ['0044 (0) 7700 900123', 'tel:00447700900123'],
  ['(+34) 600.12.34.56', 'tel:+34600123456'],
  ['(202) 555–0123', 'tel:2025550123'],
  ['\u202a+1 202\u2011555\u20110123\u202c', 'tel:+12025550123'],
  ['202-555-0123 Ext. 45', 'tel:2025550123,45'],
  ['202-555-0123, ext 45', 'tel:2025550123,45'],
  ['202 555 0123 x45', 'tel:2025550123,45'],
  ['Tel. 030/1234567', 'tel:0301234567'],
  ['０２４', 'tel:024'],
  ['*4141', 'tel:*4141'],
  ['#911', 'tel:%23911'],
])('%s is dialed as %s', (text, expected) => {
  expect(formatTelUrl(parsePhoneNumber(text))).toBe(expected);
});

test.each(['', 'Mum', '+', '7', '07700 900123 / 07700 900456', '112?body=hello'])(
  '"%s" is not a phone number',
  (text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  },
);
