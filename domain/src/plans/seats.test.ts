import { expect, test } from 'vitest';
import { fillFreeSeats, findSeatsForAll, getCaregiverLimit } from './seats';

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
  expect(findSeatsForAll([buildFamily(['a', 'b', 'c', 'd'])], ['x', 'y'])).toBeNull();
});

test('two people who are already seated fit in a full Family', () => {
  const family = buildFamily(['a', 'b', 'c', 'd', 'e']);
  expect(findSeatsForAll([family], ['b', 'c'])).toEqual({ ownerId: 'a', memberIds: [] });
});

test('the Family that needs the fewest new seats is chosen', () => {
  const families = [buildFamily(['a']), buildFamily(['b', 'x'])];
  expect(findSeatsForAll(families, ['x', 'y'])).toEqual({ ownerId: 'b', memberIds: ['y'] });
});

test('a new link does not take back a seat that the owner freed', () => {
  expect(findSeatsForAll([buildFamily(['a'], ['x'])], ['x', 'y'])).toBeNull();
});

test('free seats are filled in order, skipping seated and freed people', () => {
  const family = buildFamily(['a', 'b', 'c'], ['w']);
  expect(fillFreeSeats(family, ['b', 'w', 'x', 'y', 'z']).memberIds).toEqual(['x', 'y']);
});
