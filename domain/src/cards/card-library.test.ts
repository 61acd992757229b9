import { expect, test } from 'vitest';
import { buildCardLibrary, findCard, NO_CARD_RECORDS } from './card-library';
import { buildStarterCard } from './starter-cards';

function buildLibrary(records) {
  const texts = { mainGroupName: 'Main', getStarterText: (name) => `translated ${name}` };
  return buildCardLibrary({ ...NO_CARD_RECORDS, ...records }, texts);
}

const storedYes = buildStarterCard('yes', 'Yes');
const ownCard = { ...storedYes, id: 'own', usesStarterText: false, order: 12 };

test('a person with no records has twelve starter cards', () => {
  expect(buildLibrary({}).groups[0].cards).toHaveLength(12);
});

test('a changed starter card replaces the built-in one', () => {
  const { cards } = buildLibrary({ cards: [{ ...storedYes, color: 'red' }] }).groups[0];
  expect(cards.filter(({ id }) => id === storedYes.id)).toMatchObject([{ color: 'red' }]);
});

test('a moved starter card still follows the language', () => {
  const library = buildLibrary({ cards: [{ ...storedYes, order: -1 }] });
  expect(library.groups[0].cards[0].text).toBe('translated yes');
});

test('a starter card keeps text that the user wrote', () => {
  const library = buildLibrary({ cards: [{ ...storedYes, text: 'Yep', usesStarterText: false }] });
  expect(findCard(library, storedYes.id).text).toBe('Yep');
});

test('a deleted starter card is absent and can be restored', () => {
  const library = buildLibrary({ deletedStarterIds: [storedYes.id] });
  expect(findCard(library, storedYes.id)).toBeUndefined();
  expect(library.missingStarterIds).toEqual([storedYes.id]);
});

test('a card whose group was deleted on another device shows in the main group', () => {
  const library = buildLibrary({ cards: [{ ...ownCard, groupId: 'deleted' }] });
  expect(library.groups[0].cards.at(-1).id).toBe('own');
});

test('a card that links to a deleted group becomes an ordinary card', () => {
  const library = buildLibrary({ cards: [{ ...ownCard, linkedGroupId: 'deleted' }] });
  expect(findCard(library, 'own').linkedGroupId).toBeNull();
});

test('cards with equal orders sort the same way whichever was stored first', () => {
  const cards = [ownCard, { ...ownCard, id: 'other' }];
  expect(buildLibrary({ cards })).toEqual(buildLibrary({ cards: cards.toReversed() }));
});
