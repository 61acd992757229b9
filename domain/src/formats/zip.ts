import { unzipSync, Zip, ZipDeflate, zipSync, type UnzipFileFilter, type Zippable } from 'fflate';
import { yieldToEventLoop } from '../time/yield-to-event-loop';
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

const CHUNK_BYTES = 512 * 1024;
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

function encodeContent(content: Uint8Array | string): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

function getCompression(path: string) {
  return { level: ALREADY_COMPRESSED_PATH.test(path) ? 0 : 6 } as const;
}

/** Strings are written as UTF-8. */
export function writeZip(files: ZipFiles): Uint8Array {
  const entries: Zippable = {};
  for (const [path, content] of files) {
    entries[path] = [encodeContent(content), getCompression(path)];
  }
  return zipSync(entries);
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

/** `writeZip` for large files, without blocking the screen. Hermes has no workers for fflate to use. */
export async function writeZipInChunks(files: ZipFiles): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, content] of files) {
    const bytes = encodeContent(content);
    const entry = new ZipDeflate(path, getCompression(path));
    zip.add(entry);
    let offset = 0;
    for (; offset + CHUNK_BYTES < bytes.length; offset += CHUNK_BYTES) {
      entry.push(bytes.subarray(offset, offset + CHUNK_BYTES));
      await yieldToEventLoop();
    }
    entry.push(bytes.subarray(offset), true);
  }
  zip.end();
  return concatenateChunks(chunks);
}
