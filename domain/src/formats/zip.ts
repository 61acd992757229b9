import { unzipSync, zipSync, type UnzipFileFilter, type Zippable } from 'fflate';
import { decodeText } from './decode-text';

export class ZipError extends Error {
  override name = 'ZipError';
  readonly code: 'damaged' | 'tooLarge';

  constructor(code: ZipError['code'], message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

interface ReadZipOptions {
  maxEntryCount: number;
  maxUnpackedBytes: number;
  /** Entries that it rejects are not unpacked, and do not count towards `maxUnpackedBytes`. */
  isIncluded?: (path: string) => boolean;
}

const ALREADY_COMPRESSED_PATH = /\.(jpg|png|gif|webp)$/;

export function isZip(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 2)) === 'PK';
}

function unpackEntries(bytes: Uint8Array, filter: UnzipFileFilter) {
  try {
    // macOS writes UTF-8 names without flagging them.
    return unzipSync(bytes, { filter, filenameDecoder: decodeText });
  } catch (cause) {
    throw cause instanceof ZipError
      ? cause
      : new ZipError('damaged', 'Invalid zip data', { cause });
  }
}

/**
 * The files by path. Limits are checked against the zip's directory before anything is unpacked,
 * and fflate unpacks no entry past its declared size. Throws `ZipError`.
 */
export function readZip(
  bytes: Uint8Array,
  { maxEntryCount, maxUnpackedBytes, isIncluded = () => true }: ReadZipOptions,
): Map<string, Uint8Array> {
  let entryCount = 0;
  let unpackedBytes = 0;
  unpackEntries(bytes, ({ name, size, originalSize }) => {
    entryCount += 1;
    if (isIncluded(name)) unpackedBytes += Math.max(size, originalSize);
    if (entryCount > maxEntryCount || unpackedBytes > maxUnpackedBytes) {
      throw new ZipError(
        'tooLarge',
        `Zip exceeds maxEntryCount ${maxEntryCount} or maxUnpackedBytes ${maxUnpackedBytes}`,
      );
    }
    return false;
  });
  return new Map(
    Object.entries(unpackEntries(bytes, ({ name }) => !name.endsWith('/') && isIncluded(name))),
  );
}

/** Strings are written as UTF-8. */
export function writeZip(
  files: Iterable<readonly [path: string, content: Uint8Array | string]>,
): Uint8Array {
  const entries: Zippable = {};
  for (const [path, content] of files) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    entries[path] = [bytes, { level: ALREADY_COMPRESSED_PATH.test(path) ? 0 : 6 }];
  }
  return zipSync(entries);
}
