import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reorderItems } from './card-edits';

const buildItems = (orders) => orders.map((order, id) => ({ id, order }));

test('moving an item down writes only it and its neighbor', () => {
  expect(reorderItems(buildItems([0, 5, 9, 20]), 1, 2)).toEqual([
    { id: 2, order: 5 },
    { id: 1, order: 9 },
  ]);
});

test('putting an item first writes only that item', () => {
  expect(reorderItems(buildItems([0, 1, 2]), 2, 0)).toEqual([{ id: 2, order: -1 }]);
});

test('any move gives the requested sequence, even among equal orders', () => {
  const ordersArbitrary = fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 1 });
  fc.assert(
    fc.property(ordersArbitrary, fc.nat(), fc.nat(), (orders, from, to) => {
      const items = buildItems(orders.toSorted((a, b) => a - b));
      const [fromIndex, toIndex] = [from % items.length, to % items.length];
      const expectedIds = [...items.keys()]
        .toSpliced(fromIndex, 1)
        .toSpliced(toIndex, 0, fromIndex);

      const changedItems = reorderItems(items, fromIndex, toIndex);

      const sortedItems = items
        .map((item) => changedItems.find(({ id }) => id === item.id) ?? item)
        .sort((a, b) => a.order - b.order || a.id - b.id);
      expect(sortedItems.map(({ id }) => id)).toEqual(expectedIds);
    }),
  );
});
