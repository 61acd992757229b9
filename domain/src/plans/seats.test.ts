import { expect, test } from 'vitest';
import { canSeatAll, fillFreeSeats, getCaregiverLimit } from './seats';

function buildFamily(seatedIds, freedIds = []) {
  return { ownerId: seatedIds[0], capacity: 5, seatedIds, freedIds };
}

test.each([
  ['free', 0, 1],
  ['premium', 0, 2],
  ['premium', 11, 13],
  ['family', 10, 2],
])('%s with %i add-on seats allows %i caregivers without a seat', (tier, extraSeats, expected) => {
  expect(getCaregiverLimit({ tier, extraSeats, expiresAt: null })).toBe(expected);
});

test('two people do not fit in one free seat', () => {
  expect(canSeatAll(buildFamily(['a', 'b', 'c', 'd']), ['x', 'y'])).toBe(false);
});

test('two people who are already seated fit in a full Family', () => {
  expect(canSeatAll(buildFamily(['a', 'b', 'c', 'd', 'e']), ['b', 'c'])).toBe(true);
});

test('a new link does not take back a seat that the owner freed', () => {
  expect(canSeatAll(buildFamily(['a'], ['x']), ['x', 'y'])).toBe(false);
});

test('free seats are filled in order, skipping seated and freed people', () => {
  const family = buildFamily(['a', 'b', 'c'], ['w']);
  expect(fillFreeSeats(family, ['b', 'w', 'x', 'y', 'z']).memberIds).toEqual(['x', 'y']);
});
