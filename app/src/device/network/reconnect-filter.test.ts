import { expect, test, vi } from 'vitest';
import { createReconnectFilter } from './reconnect-filter';

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const CAPTIVE_WIFI = { ...WIFI, isInternetReachable: false };
const CELLULAR = { ...WIFI, type: 'CELLULAR' };
const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };

test.each([
  { name: 'a repeated state', states: [WIFI, WIFI, WIFI], expectedCount: 1 },
  { name: 'a lost connection', states: [OFFLINE], expectedCount: 0 },
  { name: 'a restored connection', states: [WIFI, OFFLINE, WIFI], expectedCount: 2 },
  { name: 'a change of network', states: [WIFI, CELLULAR], expectedCount: 2 },
  { name: 'a sign-in to a captive portal', states: [CAPTIVE_WIFI, WIFI], expectedCount: 2 },
])('$name gives $expectedCount reconnects', ({ states, expectedCount }) => {
  const onReconnect = vi.fn();
  states.forEach(createReconnectFilter(onReconnect));
  expect(onReconnect).toHaveBeenCalledTimes(expectedCount);
});
