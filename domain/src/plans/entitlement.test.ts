import { expect, test } from 'vitest';
import { DAY_MS } from '../time/clock';
import { applyOffering, FREE_PLAN, isPaidPlanActive } from './entitlement';
import { OFFERINGS } from './offerings';

const PREMIUM_PLAN = { tier: 'premium', extraSeats: 1, expiresAt: 10 * DAY_MS };

const buyOffering = (plan, planId, now) =>
  applyOffering(
    plan,
    OFFERINGS.find(({ id }) => id === planId),
    now,
  );

test('a plan ends at exactly its expiry', () => {
  expect(isPaidPlanActive(PREMIUM_PLAN, 10 * DAY_MS - 1)).toBe(true);
  expect(isPaidPlanActive(PREMIUM_PLAN, 10 * DAY_MS)).toBe(false);
});

test('renewing early keeps the days that are left', () => {
  expect(buyOffering(PREMIUM_PLAN, 'premium', 4 * DAY_MS).expiresAt).toBe(40 * DAY_MS);
});

test('a plan bought after expiry starts at the purchase', () => {
  expect(buyOffering(PREMIUM_PLAN, 'premium', 15 * DAY_MS).expiresAt).toBe(45 * DAY_MS);
});

test('a change of tier starts at the purchase and keeps the add-ons', () => {
  expect(buyOffering(PREMIUM_PLAN, 'family', 4 * DAY_MS)).toEqual({
    tier: 'family',
    extraSeats: 1,
    expiresAt: 34 * DAY_MS,
  });
});

test('add-ons stack', () => {
  expect(buyOffering(PREMIUM_PLAN, 'tenSeats', 0)).toEqual({ ...PREMIUM_PLAN, extraSeats: 11 });
});

test.each([
  ['Free', FREE_PLAN],
  ['an expired plan', PREMIUM_PLAN],
])('an add-on cannot be bought on %s', (_name, plan) => {
  expect(buyOffering(plan, 'oneSeat', 11 * DAY_MS)).toBeNull();
});
