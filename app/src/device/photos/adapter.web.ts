import {
  computeBoundedSize,
  getMimeType,
  isPhotoTooLarge,
  JPEG_QUALITY,
  MAX_PNG_LENGTH,
  supportsTransparency,
} from './encoding';
import { PhotoError, type Photos, type PhotoSource } from './types';

/** expo-image-picker's web version rejects a file that is no image without saying which file. */
function chooseFile(source: PhotoSource): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari sends no event to a detached input.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

/** An image element applies the EXIF rotation, and runs no script in an SVG. */
function loadImage(url: string, fileName: string | null): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new PhotoError('notAnImage', fileName));
    image.src = url;
  });
}

function encodeImage(image: HTMLImageElement, mimeType: string, maxEdge: number): string {
  const { width, height } = computeBoundedSize(image, maxEdge);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of ${width} by ${height} pixels`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  if (supportsTransparency(mimeType)) {
    const png = canvas.toDataURL('image/png');
    if (png.length <= MAX_PNG_LENGTH) return png;
  }
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export const photos: Photos = {
  async pickPhoto(source, maxEdge) {
    const file = await chooseFile(source);
    if (!file) return null;
    const url = URL.createObjectURL(file);
    try {
      const image = await loadImage(url, file.name);
      if (isPhotoTooLarge(image, file.size)) throw new PhotoError('tooLarge', file.name);
      return encodeImage(image, file.type, maxEdge);
    } finally {
      URL.revokeObjectURL(url);
    }
  },

  // A browser keeps no result for a page that was closed.
  recoverPhoto: () => Promise.resolve(null),

  reencodeImage: async (dataUri, maxEdge) =>
    encodeImage(await loadImage(dataUri, null), getMimeType(dataUri), maxEdge),
};
