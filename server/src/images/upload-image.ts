import { ApiError } from '@steady/domain/api/errors';
import { MEGABYTE, parseDataUri } from '@steady/domain/images/image-data';
import { canUploadImages } from '@steady/domain/images/image-references';
import { findActiveLinks } from '../access/active-links';
import { resolveAccess } from '../access/resolve-access';
import type { Handler } from '../api/handler';
import { getPersonLockKey, requirePerson } from '../records/people';
import type { Queries, Transaction } from '../store/store';
import { reencodeImage } from './reencode-image';
import { imageContentsTable, imagesTable } from './tables';

const MAX_BYTES_PER_OWNER = 500 * MEGABYTE;

async function requireUploadAccess(queries: Queries, accountId: string, ownerId: string) {
  if (!canUploadImages(await resolveAccess(queries, accountId, ownerId))) {
    throw new ApiError('forbidden', 'No permission to write a record of ownerId that has images');
  }
  await requirePerson(queries, ownerId);
}

/** A record syncs before its image, so the owner's and guardians' devices may be waiting for it. */
async function signalDevices(transaction: Transaction, ownerId: string): Promise<void> {
  const guardianLinks = await findActiveLinks(transaction, {
    recipientId: ownerId,
    isGuardian: true,
  });
  const accountIds = [ownerId, ...guardianLinks.map(({ caregiverId }) => caregiverId)];
  await transaction.notify(accountIds, { topic: 'records', ownerId });
}

export const uploadImage: Handler<'uploadImage'> = async (
  { ownerId, imageId: id, dataUri },
  { store, clock, accountId },
) => {
  await requireUploadAccess(store, accountId, ownerId);
  const upload = parseDataUri(dataUri);
  if (!upload) throw new ApiError('invalidImage', 'dataUri holds no JPEG, PNG, GIF, WebP or SVG');
  const image = await reencodeImage(upload);
  const byteCount = image.bytes.length;

  return store.transaction([getPersonLockKey(ownerId)], async (transaction) => {
    // Encoding ran outside the lock, so the link or the owner may have been removed since.
    await requireUploadAccess(transaction, accountId, ownerId);
    const storedRows = await transaction.find(imagesTable, { ownerId });
    if (storedRows.some((row) => row.id === id)) return {};
    if (storedRows.reduce((sum, row) => sum + row.byteCount, byteCount) > MAX_BYTES_PER_OWNER) {
      throw new ApiError(
        'imageStorageFull',
        `Images of ownerId exceed ${MAX_BYTES_PER_OWNER} bytes`,
      );
    }

    const checkedAt = clock.now();
    await transaction.put(imagesTable, [{ ownerId, id, byteCount, isReferenced: true, checkedAt }]);
    await transaction.put(imageContentsTable, [{ ownerId, id, ...image }]);
    await signalDevices(transaction, ownerId);
    return {};
  });
};
