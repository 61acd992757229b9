import type { ImageFile } from './image-data';

/** A small file can declare a size whose pixels would exhaust memory. */
export const MAX_DECODED_PIXELS = 50_000_000;

const PNG_SIZE_OFFSET = 16;
/** The baseline, extended and progressive start-of-frame markers. */
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const JPEG_FRAME_HEADER_LENGTH = 9;

/** The size in pixels from a PNG's or JPEG's header; null for any other image. */
export function readImageSize({
  mimeType,
  bytes,
}: ImageFile): { width: number; height: number } | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (mimeType === 'image/png' && bytes.length >= PNG_SIZE_OFFSET + 8) {
    return { width: view.getUint32(PNG_SIZE_OFFSET), height: view.getUint32(PNG_SIZE_OFFSET + 4) };
  }
  if (mimeType !== 'image/jpeg') return null;

  // After the start marker, each segment is a marker, its length and its content.
  let offset = 2;
  while (offset + JPEG_FRAME_HEADER_LENGTH <= bytes.length) {
    if (JPEG_FRAME_MARKERS.includes(view.getUint16(offset))) {
      return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}
