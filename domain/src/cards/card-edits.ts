import type { RecordEdit } from '../records/edits';
import type { CardGroup } from './card-library';
import { findStarterName, type Card } from './starter-cards';

export function buildCardEdit({ id, ...data }: Card): RecordEdit {
  return { entity: 'card', id, data };
}

export function buildGroupEdit({ id, name, order }: Omit<CardGroup<string>, 'cards'>): RecordEdit {
  return { entity: 'cardGroup', id, data: { name, order } };
}

export function buildCardDeletion({ id }: Card): RecordEdit[] {
  const deletion: RecordEdit = { entity: 'card', id, data: null };
  if (!findStarterName(id)) return [deletion];
  return [deletion, { entity: 'deletedStarterCard', id, data: { cardId: id } }];
}

export function buildGroupDeletion({ id, cards }: CardGroup<string>): RecordEdit[] {
  return [...cards.flatMap(buildCardDeletion), { entity: 'cardGroup', id, data: null }];
}

/** The order that puts a new item after the sorted `items`. */
export function getNextOrder(items: readonly { order: number }[]): number {
  return (items.at(-1)?.order ?? -1) + 1;
}

/**
 * Moves one of the sorted `items`, and returns those whose `order` must change. That set is kept
 * small, because writing a record overrides another device's edit of it.
 */
export function reorderItems<Item extends { order: number }>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const moved = items[fromIndex];
  const target = items[toIndex];
  if (!moved || !target || moved === target) return [];
  if (toIndex === 0) return [{ ...moved, order: target.order - 1 }];

  const reordered = items.filter((item) => item !== moved);
  reordered.splice(toIndex, 0, moved);
  let order = -Infinity;
  return reordered.flatMap((item, index) => {
    // Each index keeps its order value, raised where two values were equal.
    order = Math.max(items[index]?.order ?? 0, order + 1);
    return item.order === order ? [] : [{ ...item, order }];
  });
}
