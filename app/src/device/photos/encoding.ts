import { MEGABYTE } from '@steady/domain/images/image-data';

export const MAX_PHOTO_MEGABYTES = 60;
export const MAX_PHOTO_MEGAPIXELS = 210;
export const JPEG_QUALITY = 0.85;
/** A longer PNG data URI is a photograph, which JPEG stores far better. */
export const MAX_PNG_LENGTH = MEGABYTE / 2;

interface Size {
  width: number;
  height: number;
}

export function isPhotoTooLarge({ width, height }: Size, byteCount: number): boolean {
  return byteCount > MAX_PHOTO_MEGABYTES * MEGABYTE || width * height > MAX_PHOTO_MEGAPIXELS * 1e6;
}

/** Symbols are often black lines on a transparent background, which JPEG would turn black. */
export function supportsTransparency(mimeType: string): boolean {
  return /^image\/(png|gif|webp|svg)/.test(mimeType);
}

export function getMimeType(dataUri: string): string {
  return dataUri.slice('data:'.length, dataUri.indexOf(';'));
}

/** Scales down to `maxEdge`, and never up. */
export function computeBoundedSize({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
