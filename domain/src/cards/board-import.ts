import {
  MAX_CARD_TEXT_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_SPOKEN_TEXT_LENGTH,
} from '../entities/cards';
import { truncateText, type PictureRef } from '../fields';
import type { Board, BoardCard } from '../formats/open-board';
import type { RecordEdit } from '../records/edits';
import { CARD_COLOR_NAMES, CARD_COLORS } from './card-colors';
import { buildCardEdit, buildGroupEdit, getNextOrder } from './card-edits';
import type { CardLibrary } from './card-library';

// Every record of an import has an id that starts with the import's id, which is all that undo needs.

export interface BoardImportPlan {
  importId: string;
  /** The boards that become new groups. */
  groups: (Board & { id: string; order: number })[];
  /** The group that a link to each of the file's boards opens. */
  groupIdsByBoardIndex: (string | null)[];
  /** Boards that are skipped, because a group has the same name and card texts. */
  duplicateCount: number;
  shortenedCount: number;
}

function formatContentKey({ name, cards }: { name: string; cards: { text: string }[] }): string {
  return JSON.stringify([
    name,
    cards.map(({ text }) => truncateText(text, MAX_CARD_TEXT_LENGTH)).sort(),
  ]);
}

export function planBoardImport(
  boards: Board[],
  library: CardLibrary,
  { importId, fallbackName }: { importId: string; fallbackName: string },
): BoardImportPlan {
  const existingIdsByContent = new Map(
    library.groups.map((group) => [formatContentKey(group), group.id]),
  );
  const firstOrder = getNextOrder(library.groups.slice(1));
  const plan: BoardImportPlan = {
    importId,
    groups: [],
    groupIdsByBoardIndex: [],
    duplicateCount: 0,
    shortenedCount: 0,
  };

  for (const [index, { cards, name: fullName }] of boards.entries()) {
    const name = truncateText(fullName || fallbackName, MAX_GROUP_NAME_LENGTH);
    const existingId = existingIdsByContent.get(formatContentKey({ name, cards }));
    if (existingId !== undefined) {
      plan.duplicateCount += 1;
      plan.groupIdsByBoardIndex.push(existingId);
      continue;
    }
    const id = `${importId}_${index}`;
    plan.groups.push({ id, name, cards, order: firstOrder + index });
    plan.groupIdsByBoardIndex.push(id);
    plan.shortenedCount += cards.filter(
      ({ text, spokenText = '' }) =>
        text.length > MAX_CARD_TEXT_LENGTH || spokenText.length > MAX_SPOKEN_TEXT_LENGTH,
    ).length;
  }
  return plan;
}

function convertContent({
  text: fullText,
  spokenText = fullText,
  color = CARD_COLORS.plain,
  isHidden,
}: BoardCard) {
  const text = truncateText(fullText, MAX_CARD_TEXT_LENGTH);
  return {
    text,
    spokenText: spokenText === text ? '' : truncateText(spokenText, MAX_SPOKEN_TEXT_LENGTH),
    color: CARD_COLOR_NAMES.find((name) => CARD_COLORS[name] === color) ?? color,
    isHidden: isHidden ?? false,
    usesStarterText: false,
  };
}

export function buildImportEdits(
  { groups, groupIdsByBoardIndex }: BoardImportPlan,
  getPicture: (card: BoardCard) => PictureRef | null,
): RecordEdit[] {
  const getLinkedGroupId = ({ linkedBoardIndex }: BoardCard) =>
    linkedBoardIndex === undefined ? null : (groupIdsByBoardIndex[linkedBoardIndex] ?? null);
  const cardEdits = groups.flatMap(({ id: groupId, cards }) =>
    cards.map((card, order) =>
      buildCardEdit({
        ...convertContent(card),
        id: `${groupId}_${order}`,
        groupId,
        order,
        picture: getPicture(card),
        linkedGroupId: getLinkedGroupId(card),
      }),
    ),
  );
  return [...groups.map(buildGroupEdit), ...cardEdits];
}

/** Covers what remains of an import. A card that the user added to one of its groups is kept. */
export function buildImportUndo({ groups }: CardLibrary, importId: string) {
  const [, ...ownGroups] = groups;
  const isImported = ({ id }: { id: string }) => id.startsWith(importId);
  const redoEdits = [
    ...ownGroups.filter(isImported).map(buildGroupEdit),
    ...groups.flatMap(({ cards }) => cards.filter(isImported).map(buildCardEdit)),
  ];
  return { redoEdits, undoEdits: redoEdits.map((edit): RecordEdit => ({ ...edit, data: null })) };
}
