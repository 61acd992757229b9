import { expect, test } from 'vitest';
import { advanceQuota, getQuotaStatus } from './quota';

test.each([
  ['Europe/Madrid', '2027-03-28', '2027-03-28T22:00:00Z', '2027-03-29T22:00:00Z'],
  ['America/New_York', '2027-11-07', '2027-11-08T05:00:00Z', '2027-11-09T05:00:00Z'],
  ['America/Santiago', '2027-09-04', '2027-09-05T04:00:00Z', '2027-09-06T03:00:00Z'],
  ['America/Santiago', '2027-04-03', '2027-04-04T04:00:00Z', '2027-04-05T04:00:00Z'],
])('with a clock change in %s, the quota of %s resets at %s', (zone, date, reset, nextReset) => {
  const getStatusAt = (now) =>
    getQuotaStatus(advanceQuota({ date, usedCount: 20 }, now, zone), zone);
  const resetsAt = Date.parse(reset);

  expect(getStatusAt(resetsAt - 1000)).toEqual({ remainingCount: 0, resetsAt });
  expect(getStatusAt(resetsAt)).toEqual({ remainingCount: 20, resetsAt: Date.parse(nextReset) });
});
