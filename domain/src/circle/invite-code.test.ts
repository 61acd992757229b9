import { expect, test } from 'vitest';
import { getInviteStatus, INVITE_LIFETIME_MS, inviteCodeSchema } from './invite-code';

test.each([
  ['k7m2q9', 'K7M2Q9'],
  [' K7M 2Q9\n', 'K7M2Q9'],
  ['K7M-2Q9', 'K7M2Q9'],
  ['K7M – 2Q9', 'K7M2Q9'],
  ['\u200EK7M2Q9', 'K7M2Q9'],
  ['oOiIlL', '001111'],
])('the typed code %j is read as %s', (text, expected) => {
  expect(inviteCodeSchema.parse(text)).toBe(expected);
});

test.each(['', 'K7M2Q', 'K7M2Q9A', 'K7M2QU', 'K7M2Q!'])('%j is not a code', (text) => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['in its last second, on a 23-hour day', '2027-03-27T11:00:00Z', '2027-03-28T10:59:59Z', 'valid'],
  [
    'at exactly 24 hours, on a 25-hour day',
    '2027-11-06T16:00:00Z',
    '2027-11-07T16:00:00Z',
    'expired',
  ],
  ['after 25 hours', '2027-06-10T10:00:00Z', '2027-06-11T11:00:00Z', 'expired'],
])('the status of a code %s', (_situation, createdAt, enteredAt, expected) => {
  const invite = { expiresAt: Date.parse(createdAt) + INVITE_LIFETIME_MS, isUsed: false };
  expect(getInviteStatus(invite, Date.parse(enteredAt))).toBe(expected);
});

test('a used code is not valid before it expires', () => {
  expect(getInviteStatus({ expiresAt: 2000, isUsed: true }, 1000)).toBe('used');
});
