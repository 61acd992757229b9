import { cardEntities } from '../entities/cards';
import { SINGLETON_ID } from '../entities/define-entity';
import type { EntityData } from '../entities/registry';
import { groupBy } from '../group-by';
import type { RecordReader } from '../records/reader';
import {
  buildStarterCard,
  findStarterName,
  STARTER_NAMES,
  type Card,
  type StarterName,
} from './starter-cards';

export interface CardRecords {
  cards: Card[];
  groups: (EntityData<'cardGroup'> & { id: string })[];
  deletedStarterIds: string[];
  settings: EntityData<'cardSettings'> | null;
}

export interface CardGroup<Id = string | null> {
  /** Null for the main group. */
  id: Id;
  name: string;
  order: number;
  cards: Card[];
}

export interface CardLibrary {
  /** The main group, then the user's own. */
  groups: [CardGroup, ...CardGroup<string>[]];
  missingStarterIds: string[];
  settings: EntityData<'cardSettings'>;
}

interface BuiltInTexts {
  mainGroupName: string;
  getStarterText: (name: StarterName) => string;
}

export const NO_CARD_RECORDS: CardRecords = {
  cards: [],
  groups: [],
  deletedStarterIds: [],
  settings: null,
};

export async function loadCardRecords(reader: RecordReader): Promise<CardRecords> {
  const [cards, groups, deletedStarters, settings] = await Promise.all([
    reader.list('card'),
    reader.list('cardGroup'),
    reader.list('deletedStarterCard'),
    reader.get('cardSettings', SINGLETON_ID),
  ]);
  return {
    cards,
    groups,
    settings,
    deletedStarterIds: deletedStarters.map(({ cardId }) => cardId),
  };
}

/** Two offline devices can choose the same order. The id breaks the tie identically on both. */
function compareOrder(a: { order: number; id: string }, b: { order: number; id: string }): number {
  return a.order - b.order || (a.id < b.id ? -1 : 1);
}

export function buildCardLibrary(
  records: CardRecords,
  { mainGroupName, getStarterText }: BuiltInTexts,
): CardLibrary {
  const cardIds = new Set(records.cards.map(({ id }) => id));
  const groupIds = new Set<string | null>(records.groups.map(({ id }) => id));
  // Another device may have deleted the group.
  const resolveGroupId = (groupId: string | null) => (groupIds.has(groupId) ? groupId : null);

  const storedCards = records.cards.map((card) => {
    const starterName = card.usesStarterText && findStarterName(card.id);
    return {
      ...card,
      text: starterName ? getStarterText(starterName) : card.text,
      groupId: resolveGroupId(card.groupId),
      linkedGroupId: resolveGroupId(card.linkedGroupId),
    };
  });
  const unchangedStarters = STARTER_NAMES.map((name) =>
    buildStarterCard(name, getStarterText(name)),
  ).filter(({ id }) => !cardIds.has(id) && !records.deletedStarterIds.includes(id));

  const sortedCards = [...unchangedStarters, ...storedCards].sort(compareOrder);
  const cardsByGroupId = groupBy(sortedCards, ({ groupId }) => groupId);
  return {
    groups: [
      { id: null, name: mainGroupName, order: 0, cards: cardsByGroupId.get(null) ?? [] },
      ...[...records.groups]
        .sort(compareOrder)
        .map(({ id, name, order }) => ({ id, name, order, cards: cardsByGroupId.get(id) ?? [] })),
    ],
    missingStarterIds: records.deletedStarterIds.filter((id) => !cardIds.has(id)),
    settings: records.settings ?? cardEntities.cardSettings.schema.parse({}),
  };
}

/** Falls back to the main group. */
export function getGroup({ groups }: CardLibrary, groupId: string | null): CardGroup {
  return groups.find(({ id }) => id === groupId) ?? groups[0];
}

export function findCard({ groups }: CardLibrary, cardId: string): Card | undefined {
  return groups.flatMap(({ cards }) => cards).find(({ id }) => id === cardId);
}
