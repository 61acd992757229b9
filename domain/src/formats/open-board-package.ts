import * as z from 'zod';
import { identifyImage, MEGABYTE, type ImageFile } from '../images/image-data';
import { mapPausably, type Pausable } from '../time/pausable';
import { decodeText } from './decode-text';
import { OPEN_BOARD_LIMITS, OpenBoardError } from './open-board-limits';
import { boardSchema, manifestSchema, type ObfBoard } from './open-board-schema';
import { isZip, readZip, ZipError } from './zip';

/** An .obf or an .obz, with its paths resolved. */
export interface BoardPackage {
  /** The root board is first. */
  boards: ObfBoard[];
  unreadableBoardCount: number;
  findBoard: (path: string) => ObfBoard | undefined;
  findImage: (imageId: string, path: string | undefined) => ImageFile | undefined;
}

const MANIFEST_NAME = 'manifest.json';
const HEADER_LENGTH = 1024;
/** An opening brace, after any byte-order mark and white space in UTF-8 or UTF-16. */
const JSON_OBJECT_START = /^[^!-~]*{/;
/** Sounds, and the metadata that macOS adds to a zip. */
const IGNORED_PATH = /(^|\/)(__MACOSX|sounds)\/|\.(mp3|wav|ogg|m4a|aac|webm)$/i;

const uncheckedBoardSchema = z.object({ buttons: z.instanceof(Array) });

function parseJsonFile(bytes: Uint8Array | undefined): unknown {
  try {
    return bytes && JSON.parse(decodeText(bytes));
  } catch {
    return undefined;
  }
}

/** Undefined for each value that is no board. Buttons are counted first, as parsing them is slow. */
function* parseBoards(jsonValues: unknown[]): Pausable<(ObfBoard | undefined)[]> {
  const buttonCount = jsonValues
    .map((json) => uncheckedBoardSchema.safeParse(json).data?.buttons.length ?? 0)
    .reduce((sum, count) => sum + count, 0);
  if (buttonCount > OPEN_BOARD_LIMITS.cardCount) {
    throw new OpenBoardError(
      'tooManyCards',
      `Button count ${buttonCount} exceeds ${OPEN_BOARD_LIMITS.cardCount}`,
    );
  }
  return yield* mapPausably(jsonValues, (json) => boardSchema.safeParse(json).data);
}

/** Zip tools differ in separators, leading slashes and how they write accents. */
function normalizePath(path: string): string {
  const segments = path.normalize('NFC').split(/[\\/]/);
  return segments.filter((segment) => segment !== '' && segment !== '.').join('/');
}

function* unpackFiles(bytes: Uint8Array): Pausable<Map<string, Uint8Array>> {
  try {
    const files = yield* readZip(bytes, {
      maxEntryCount: OPEN_BOARD_LIMITS.entryCount,
      maxUnpackedBytes: OPEN_BOARD_LIMITS.unpackedMegabytes * MEGABYTE,
      isIncluded: (path) => !IGNORED_PATH.test(path),
    });
    return new Map([...files].map(([path, content]) => [normalizePath(path), content]));
  } catch (cause) {
    if (!(cause instanceof ZipError)) throw cause;
    throw new OpenBoardError(cause.code === 'tooLarge' ? 'tooLarge' : 'unreadable', cause.message, {
      cause,
    });
  }
}

function* openArchive(bytes: Uint8Array): Pausable<BoardPackage> {
  const files = yield* unpackFiles(bytes);
  const filePaths = [...files.keys()];
  // A package that was unpacked and zipped again is inside a directory.
  const manifestPath =
    filePaths.find((path) => path.split('/').at(-1) === MANIFEST_NAME) ?? MANIFEST_NAME;
  const baseDirectory = manifestPath.slice(0, -MANIFEST_NAME.length);
  const resolvePath = (path = '') => normalizePath(baseDirectory + path);
  const manifest = manifestSchema.safeParse(parseJsonFile(files.get(manifestPath))).data;

  const listedPaths = [manifest?.root, ...(manifest?.paths?.boards.values() ?? [])].map((path) =>
    resolvePath(path),
  );
  const boardPaths = new Set([
    ...listedPaths.filter((path) => files.has(path)),
    ...filePaths.filter((path) => path.endsWith('.obf')),
  ]);
  if (boardPaths.size > OPEN_BOARD_LIMITS.boardCount) {
    throw new OpenBoardError(
      'tooManyCards',
      `Board count ${boardPaths.size} exceeds ${OPEN_BOARD_LIMITS.boardCount}`,
    );
  }

  const jsonValues = yield* mapPausably(boardPaths, (path) => parseJsonFile(files.get(path)));
  const parsedBoards = yield* parseBoards(jsonValues);
  const boardsByPath = new Map([...boardPaths].map((path, index) => [path, parsedBoards[index]]));
  const imagesByPath = new Map(
    yield* mapPausably(
      files,
      ([path, content]) => [path, identifyImage(content) ?? undefined] as const,
    ),
  );
  const boards = parsedBoards.filter((board) => board !== undefined);
  return {
    boards,
    unreadableBoardCount: boardPaths.size - boards.length,
    findBoard: (path) => boardsByPath.get(resolvePath(path)),
    findImage: (imageId, path) =>
      imagesByPath.get(resolvePath(path)) ??
      imagesByPath.get(resolvePath(manifest?.paths?.images.get(imageId))),
  };
}

function* openSingleBoard(bytes: Uint8Array): Pausable<BoardPackage> {
  // A video picked by mistake is refused without being decoded as text.
  if (!JSON_OBJECT_START.test(String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH)))) {
    throw new OpenBoardError('unreadable', 'File is neither a zip nor a JSON object');
  }
  let json: unknown;
  try {
    json = JSON.parse(decodeText(bytes));
  } catch (cause) {
    throw new OpenBoardError('invalidJson', 'File has a JSON syntax error', { cause });
  }
  return {
    boards: (yield* parseBoards([json])).filter((board) => board !== undefined),
    unreadableBoardCount: 0,
    findBoard: () => undefined,
    findImage: () => undefined,
  };
}

/** Detects the format by content, since sharing a file often changes its name. */
export function* openBoardPackage(bytes: Uint8Array): Pausable<BoardPackage> {
  return yield* isZip(bytes) ? openArchive(bytes) : openSingleBoard(bytes);
}
