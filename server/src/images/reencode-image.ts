import { ApiError } from '@steady/domain/api/errors';
import { IMAGE_EDGES, type ImageFile } from '@steady/domain/images/image-data';
import { MAX_DECODED_PIXELS } from '@steady/domain/images/image-size';
import sharp from 'sharp';

const TIMEOUT_SECONDS = 10;
const JPEG_QUALITY = 88;

/** Writes the image again from its pixels: upright, bounded, and with no metadata or markup. */
export async function reencodeImage({ mimeType, bytes }: ImageFile): Promise<ImageFile> {
  const isVector = mimeType === 'image/svg+xml';
  const maxEdge = isVector ? IMAGE_EDGES.picture : IMAGE_EDGES.document;
  try {
    const image = sharp(bytes, { autoOrient: true, limitInputPixels: MAX_DECODED_PIXELS })
      .timeout({ seconds: TIMEOUT_SECONDS })
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: !isVector });
    const { hasAlpha } = await image.metadata();
    return hasAlpha
      ? { mimeType: 'image/png', bytes: await image.png().toBuffer() }
      : { mimeType: 'image/jpeg', bytes: await image.jpeg({ quality: JPEG_QUALITY }).toBuffer() };
  } catch {
    throw new ApiError('invalidImage', `Image is damaged or exceeds ${MAX_DECODED_PIXELS} pixels`);
  }
}
