import { buildImportEdits, type BoardImportPlan } from '@steady/domain/cards/board-import';
import type { PictureRef } from '@steady/domain/fields';
import type { BoardCard } from '@steady/domain/formats/open-board';
import {
  formatDataUri,
  IMAGE_EDGES,
  MAX_IMAGE_BYTES,
  type ImageFile,
} from '@steady/domain/images/image-data';
import { MAX_DECODED_PIXELS, readImageSize } from '@steady/domain/images/image-size';
import type { ImageStore } from '../../data/images/image-store';
import type { Subject } from '../../data/subject/subject';
import type { Photos } from '../../device/photos/types';
import { PICTURE_NAMES } from '../pictures/picture-names';

interface ImportOptions {
  subject: Subject;
  images: ImageStore;
  photos: Photos;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

function findBundledPicture({ pictureName }: BoardCard): PictureRef | undefined {
  const name = PICTURE_NAMES.find((knownName) => knownName === pictureName);
  return name && { kind: 'bundled', name };
}

/**
 * Null for a damaged or oversized image. Android cannot rasterize an SVG, so it is stored as it is:
 * an image element runs no script and loads no link, and the server turns it into a PNG.
 */
async function encodeImage(photos: Photos, image: ImageFile): Promise<string | null> {
  const size = readImageSize(image);
  if (size && size.width * size.height > MAX_DECODED_PIXELS) return null;
  const dataUri = formatDataUri(image);
  if (image.mimeType === 'image/svg+xml')
    return image.bytes.length <= MAX_IMAGE_BYTES ? dataUri : null;
  return photos.reencodeImage(dataUri, IMAGE_EDGES.picture).catch(() => null);
}

/** Imports all of `plan` or none. Resolves to null if `signal` cancels it. */
export async function importBoards(
  plan: BoardImportPlan,
  { subject, images, photos, signal, onProgress }: ImportOptions,
): Promise<{ damagedImageCount: number } | null> {
  const cards = plan.groups
    .flatMap((group) => group.cards)
    .filter((card) => !findBundledPicture(card));
  const files = [...new Set(cards.flatMap(({ image }) => image ?? []))];
  const imageIds = new Map<ImageFile, string>();
  let isCommitted = false;

  function getPicture(card: BoardCard): PictureRef | null {
    const imageId = card.image && imageIds.get(card.image);
    return findBundledPicture(card) ?? (imageId ? { kind: 'image', imageId } : null);
  }

  try {
    for (const [index, file] of files.entries()) {
      const dataUri = await encodeImage(photos, file);
      if (dataUri) imageIds.set(file, await images.addImage(subject, dataUri));
      if (signal.aborted) return null;
      onProgress((index + 1) / files.length);
    }
    await subject.writeEdits(buildImportEdits(plan, getPicture));
    isCommitted = true;
    return { damagedImageCount: files.length - imageIds.size };
  } finally {
    if (!isCommitted) await images.deleteImages([...imageIds.values()]);
  }
}
