import { IMAGE_EXTENSIONS, type ImageFile } from '../images/image-data';
import { readImageSize } from '../images/image-size';
import type { Pausable } from '../time/pausable';
import { formatCssColor } from './css-color';
import type { Board, BoardCard } from './open-board';
import { writeZip } from './zip';

const FORMAT = 'open-board-0.1';
const MIN_COLUMN_COUNT = 4;
/** The format requires a size even for an SVG. */
const NOMINAL_IMAGE_SIZE = { width: 512, height: 512 };

type ButtonSource = BoardCard & { isNavigation?: true };
type ImageEntry = ReturnType<typeof buildImageEntry>;

function getBoardReference(index: number) {
  const id = `board-${index + 1}`;
  return { id, path: `boards/${id}.obf` };
}

function buildImageEntry(image: ImageFile, index: number) {
  const id = `image-${index + 1}`;
  return {
    id,
    path: `images/${id}.${IMAGE_EXTENSIONS[image.mimeType]}`,
    content_type: image.mimeType,
    ...(readImageSize(image) ?? NOMINAL_IMAGE_SIZE),
  };
}

/** Other apps reach a board only through buttons, so the root gets one for each unreachable board. */
function buildNavigationButtons(boards: Board[]): ButtonSource[] {
  const reachedIndexes = new Set<number>();
  function visitBoard(index: number | undefined): void {
    if (index === undefined || reachedIndexes.has(index)) return;
    reachedIndexes.add(index);
    for (const card of boards[index]?.cards ?? []) visitBoard(card.linkedBoardIndex);
  }

  visitBoard(0);
  return boards.flatMap(({ name }, index) => {
    if (reachedIndexes.has(index)) return [];
    visitBoard(index);
    return [{ text: name, linkedBoardIndex: index, isNavigation: true }];
  });
}

function buildGrid(buttonIds: string[]) {
  const columns = Math.max(MIN_COLUMN_COUNT, Math.ceil(Math.sqrt(buttonIds.length)));
  const rows = Math.max(1, Math.ceil(buttonIds.length / columns));
  const order = Array.from({ length: rows }, (_row, rowIndex) =>
    Array.from(
      { length: columns },
      (_cell, columnIndex) => buttonIds[rowIndex * columns + columnIndex] ?? null,
    ),
  );
  return { rows, columns, order };
}

function buildBoardContent(
  cards: ButtonSource[],
  boardId: string,
  imageEntries: Map<ImageFile, ImageEntry>,
) {
  const cardImages = cards.map(({ image }) => image && imageEntries.get(image));
  const buttons = cards.map((card, index) => ({
    id: `${boardId}-${index + 1}`,
    label: card.text,
    vocalization: card.spokenText,
    background_color: card.color && formatCssColor(card.color),
    image_id: cardImages[index]?.id,
    hidden: card.isHidden,
    load_board:
      card.linkedBoardIndex === undefined ? undefined : getBoardReference(card.linkedBoardIndex),
    ext_steady_picture: card.pictureName,
    ext_steady_is_navigation: card.isNavigation,
  }));
  return {
    buttons,
    grid: buildGrid(buttons.map(({ id }) => id)),
    images: [...new Set(cardImages)].filter((entry) => entry !== undefined),
    sounds: [],
  };
}

/** Writes an .obz whose root is the first of `boards`. */
export function* writeOpenBoard(boards: Board[], locale: string): Pausable<Uint8Array> {
  const images = new Set(boards.flatMap(({ cards }) => cards.flatMap(({ image }) => image ?? [])));
  const imageEntries = new Map(
    [...images].map((image, index) => [image, buildImageEntry(image, index)]),
  );

  const boardFiles = boards.map(({ name, cards }, index) => {
    const { id, path } = getBoardReference(index);
    const sources = index === 0 ? [...cards, ...buildNavigationButtons(boards)] : cards;
    const board = {
      format: FORMAT,
      id,
      locale,
      name,
      ...buildBoardContent(sources, id, imageEntries),
    };
    return { id, path, json: JSON.stringify(board, null, 2) };
  });
  const indexPaths = (files: { id: string; path: string }[]) =>
    Object.fromEntries(files.map(({ id, path }) => [id, path]));
  const manifest = {
    format: FORMAT,
    root: getBoardReference(0).path,
    paths: { boards: indexPaths(boardFiles), images: indexPaths([...imageEntries.values()]) },
  };

  return yield* writeZip([
    ['manifest.json', JSON.stringify(manifest, null, 2)],
    ...boardFiles.map(({ path, json }) => [path, json] as const),
    ...[...imageEntries].map(([{ bytes }, { path }]) => [path, bytes] as const),
  ]);
}
