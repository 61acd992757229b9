import { MEGABYTE, parseDataUri, type ImageFile } from '../images/image-data';
import { mapPausably, runSync, type Pausable } from '../time/pausable';
import { parseCssColor } from './css-color';
import { OPEN_BOARD_LIMITS, OpenBoardError } from './open-board-limits';
import { openBoardPackage, type BoardPackage } from './open-board-package';
import type { ObfBoard, ObfButton } from './open-board-schema';

export interface BoardCard {
  text: string;
  spokenText?: string;
  /** `#rrggbb`. */
  color?: string;
  /** Buttons that share an image share this object. It is untrusted, and not yet re-encoded. */
  image?: ImageFile;
  /** The bundled picture that `image` is a copy of, in a file that this app exported. */
  pictureName?: string;
  /** The index in `boards` of the board that the button opens. */
  linkedBoardIndex?: number;
  isHidden?: true;
}

export interface Board {
  name: string;
  cards: BoardCard[];
}

const NO_OMISSIONS = {
  unreadableBoards: 0,
  unlabeledButtons: 0,
  remoteImages: 0,
  missingImages: 0,
  missingLinks: 0,
  sounds: 0,
  actions: 0,
};
/** What the file has that `boards` lacks. Each counts buttons, apart from `unreadableBoards`. */
export type Omissions = typeof NO_OMISSIONS;

interface BoardFile {
  boards: Board[];
  omissions: Omissions;
}

/** Row by row. Buttons that the grid omits go last. */
function sortButtons({ buttons, grid }: ObfBoard): ObfButton[] {
  const gridIds = [...new Set<string | undefined>(grid.order.flat())];
  const indexesById = new Map(gridIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: ObfButton) => indexesById.get(id) ?? gridIds.length;
  return [...buttons].sort((a, b) => getIndex(a) - getIndex(b));
}

function findLinkedIndex(
  { boards, findBoard }: BoardPackage,
  link: ObfButton['load_board'],
): number | undefined {
  if (!link) return undefined;
  const boardId = link.id ?? link.path;
  const target =
    findBoard(link.path ?? '') ?? boards.find(({ id }) => id !== undefined && id === boardId);
  return target && boards.indexOf(target);
}

function* readBoard(
  board: ObfBoard,
  boardPackage: BoardPackage,
  omissions: Omissions,
): Pausable<Board> {
  const strings = board.strings.get(board.locale) ?? board.strings.get(board.locale.slice(0, 2));
  const translateText = (text: string) => strings?.get(text) || text;
  const images = yield* mapPausably(board.images, (entry) => ({
    ...entry,
    inlineImage: parseDataUri(entry.data ?? entry.url ?? ''),
  }));
  const imagesById = new Map(images.map((entry) => [entry.id, entry]));

  function readImage(imageId: string): ImageFile | undefined {
    const entry = imagesById.get(imageId);
    const image = entry?.inlineImage ?? boardPackage.findImage(imageId, entry?.path);
    if (image) return image;
    if (entry?.url ?? entry?.data_url) omissions.remoteImages += 1;
    else omissions.missingImages += 1;
    return undefined;
  }

  function readButton(button: ObfButton): BoardCard[] {
    if (button.ext_steady_is_navigation) return [];
    const text = translateText(button.label || button.vocalization);
    if (text === '') {
      // With no image or link either, it is only a spacer.
      if (button.image_id || button.load_board) omissions.unlabeledButtons += 1;
      return [];
    }

    const linkedBoardIndex = findLinkedIndex(boardPackage, button.load_board);
    if (button.load_board && linkedBoardIndex === undefined) omissions.missingLinks += 1;
    if (button.sound_id) omissions.sounds += 1;
    if (button.action || button.actions.length > 0) omissions.actions += 1;
    return [
      {
        text,
        spokenText: translateText(button.vocalization) || undefined,
        color: parseCssColor(button.background_color),
        image: button.image_id ? readImage(button.image_id) : undefined,
        pictureName: button.ext_steady_picture,
        linkedBoardIndex,
        isHidden: button.hidden || undefined,
      },
    ];
  }

  return { name: translateText(board.name), cards: sortButtons(board).flatMap(readButton) };
}

/** Reads an .obf or .obz file, root board first. It fetches nothing. Throws `OpenBoardError`. */
export function* readBoardFile(bytes: Uint8Array): Pausable<BoardFile> {
  const { fileMegabytes } = OPEN_BOARD_LIMITS;
  if (bytes.length > fileMegabytes * MEGABYTE) {
    throw new OpenBoardError(
      'tooLarge',
      `File of ${bytes.length} bytes exceeds ${fileMegabytes} MB`,
    );
  }
  const boardPackage = yield* openBoardPackage(bytes);
  if (boardPackage.boards.length === 0) {
    throw new OpenBoardError('unreadable', 'File holds no JSON board with a buttons array');
  }

  const omissions = { ...NO_OMISSIONS, unreadableBoards: boardPackage.unreadableBoardCount };
  const boards: Board[] = [];
  for (const board of boardPackage.boards) {
    boards.push(yield* readBoard(board, boardPackage, omissions));
    yield;
  }
  return { boards, omissions };
}

/** `readBoardFile` for a script, which has no screen to keep responsive. */
export function readOpenBoard(bytes: Uint8Array): BoardFile {
  return runSync(readBoardFile(bytes));
}
