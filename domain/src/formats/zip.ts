import { unzipSync, Zip, ZipDeflate, type UnzipFileFilter } from 'fflate';
import { mapPausably, type Pausable } from '../time/pausable';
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

type ZipFiles = Iterable<readonly [path: string, content: Uint8Array | string]>;

const DEFLATE_CHUNK_BYTES = 256 * 1024;
/** Each batch reads the zip's directory again, so small batches would be slow. */
const INFLATE_BATCH_BYTES = 2 * 1024 * 1024;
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

/** The paths to unpack, in batches. It reads only the zip's directory, and checks the limits. */
function planBatches(
  bytes: Uint8Array,
  { maxEntryCount, maxUnpackedBytes, isIncluded = () => true }: ReadZipOptions,
): Set<string>[] {
  const batches = new Map<number, Set<string>>();
  let entryCount = 0;
  let unpackedBytes = 0;
  unpackEntries(bytes, ({ name, size, originalSize }) => {
    entryCount += 1;
    if (!name.endsWith('/') && isIncluded(name)) {
      const batchIndex = Math.floor(unpackedBytes / INFLATE_BATCH_BYTES);
      batches.set(batchIndex, (batches.get(batchIndex) ?? new Set<string>()).add(name));
      unpackedBytes += Math.max(size, originalSize);
    }
    if (entryCount > maxEntryCount || unpackedBytes > maxUnpackedBytes) {
      throw new ZipError(
        'tooLarge',
        `Zip exceeds maxEntryCount ${maxEntryCount} or maxUnpackedBytes ${maxUnpackedBytes}`,
      );
    }
    return false;
  });
  return [...batches.values()];
}

/** The files by path. fflate unpacks no entry past its declared size. Throws `ZipError`. */
export function* readZip(
  bytes: Uint8Array,
  options: ReadZipOptions,
): Pausable<Map<string, Uint8Array>> {
  const batches = yield* mapPausably(planBatches(bytes, options), (paths) =>
    Object.entries(unpackEntries(bytes, ({ name }) => paths.has(name))),
  );
  return new Map(batches.flat());
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Strings are written as UTF-8. */
export function* writeZip(files: ZipFiles): Pausable<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, content] of files) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const entry = new ZipDeflate(path, { level: ALREADY_COMPRESSED_PATH.test(path) ? 0 : 6 });
    zip.add(entry);
    let offset = 0;
    for (; offset + DEFLATE_CHUNK_BYTES < bytes.length; offset += DEFLATE_CHUNK_BYTES) {
      entry.push(bytes.subarray(offset, offset + DEFLATE_CHUNK_BYTES));
      yield;
    }
    entry.push(bytes.subarray(offset), true);
    yield;
  }
  zip.end();
  return concatenateChunks(chunks);
}
