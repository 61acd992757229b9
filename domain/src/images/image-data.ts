import { base64 } from '@scure/base';
import * as z from 'zod';

// A device holds an image as a data URI. The encoders, the API and the image view all take that
// form, so no photo is converted in JavaScript in transit between them.

export const IMAGE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/gif': 'gif',
  'image/webp': 'webp',
  'image/svg+xml': 'svg',
};
export type ImageMimeType = keyof typeof IMAGE_EXTENSIONS;

export interface ImageFile {
  mimeType: ImageMimeType;
  bytes: Uint8Array;
}

export const MEGABYTE = 1024 * 1024;
export const MAX_IMAGE_BYTES = 3 * MEGABYTE;
/** The longest edge in pixels. Text recognition needs the size of `document`. */
export const IMAGE_EDGES = { picture: 768, document: 2048 };

export const imageDataUriSchema = z
  .string()
  .max((MAX_IMAGE_BYTES * 4) / 3 + 'data:image/svg+xml;base64,'.length)
  // Lazy, because a greedy match of megabytes overflows the stack once V8 stops optimizing patterns.
  .regex(/^data:image\/[a-z+]+;base64,[A-Za-z\d+/]+?={0,2}$/);

/** Long enough to reach an SVG's root element past an editor's comments and doctype. */
const HEADER_LENGTH = 4096;
const SIGNATURES: [ImageMimeType, RegExp][] = [
  ['image/jpeg', /^\xFF\xD8\xFF/],
  ['image/png', /^\x89PNG/],
  ['image/gif', /^GIF8/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['image/svg+xml', /^(\xEF\xBB\xBF)?\s*(<[?!][^]*)?<svg[\s>]/],
];

/** Identifies an image by its content, since declared types are often wrong. Null if it is none. */
export function identifyImage(bytes: Uint8Array): ImageFile | null {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  const match = SIGNATURES.find(([, signature]) => signature.test(header));
  return match ? { mimeType: match[0], bytes } : null;
}

export function formatDataUri({ mimeType, bytes }: ImageFile): string {
  return `data:${mimeType};base64,${base64.encode(bytes)}`;
}

/** `atob` accepts the line breaks and missing padding that other programs write. */
function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

/** Null if `dataUri` is malformed or holds no image. */
export function parseDataUri(dataUri: string): ImageFile | null {
  const header = /^data:[^,]*,/.exec(dataUri)?.[0];
  if (!header) return null;
  try {
    const payload = dataUri.slice(header.length).replace(/(?:%[\da-f]{2})+/gi, decodeURIComponent);
    return identifyImage(
      header.endsWith(';base64,') ? decodeBase64(payload) : new TextEncoder().encode(payload),
    );
  } catch {
    return null;
  }
}
