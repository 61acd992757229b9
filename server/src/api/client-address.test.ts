import { expect, test } from 'vitest';
import { normalizeClientAddress } from './client-address';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['192.0.2.7:50123', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2ff:aaaa:bbbb:cccc:dddd', '2001:db8:1:200::/56'],
  ['2001:DB8:1:0200::1', '2001:db8:1:200::/56'],
  ['[2001:db8:1:300::1]:443', '2001:db8:1:300::/56'],
  ['not an address', 'unknown'],
  [undefined, 'unknown'],
])('%s is counted as %s', (rawAddress, expected) => {
  expect(normalizeClientAddress(rawAddress)).toBe(expected);
});
