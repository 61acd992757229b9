import type { ImageFile } from '@steady/domain/images/image-data';
import type { Queries } from '../store/store';
import { imageContentsTable } from './tables';

/** An uploaded image, as JPEG or PNG. Checks no permission. */
export async function findImage(
  queries: Queries,
  ownerId: string,
  imageId: string,
): Promise<ImageFile | null> {
  const [row] = await queries.find(imageContentsTable, { ownerId, id: imageId });
  return row ? { mimeType: row.mimeType, bytes: row.bytes } : null;
}
