import { getErrorCode, type ErrorCode } from '@steady/domain/api/errors';
import { loadReferencedImageIds, referencesImage } from '@steady/domain/images/image-references';
import { MINUTE_MS } from '@steady/domain/time/clock';
import pLimit from 'p-limit';
import type { SyncDependencies } from '../sync/sync-owner';
import type { LocalImages } from './local-images';

/** A restored server can lack an image and no record, and only a new comparison shows that. */
const RECHECK_INTERVAL_MS = 60 * MINUTE_MS;
/** These concern one image or one owner, and must not block the rest. */
const REJECTION_CODES: (ErrorCode | null)[] = [
  'forbidden',
  'invalidInput',
  'invalidImage',
  'tooLarge',
  'imageStorageFull',
];

function ignoreRejection(error: unknown): void {
  if (!REJECTION_CODES.includes(getErrorCode(error))) throw error;
}

/**
 * Compares the images that records use with those that each side holds, and copies the difference.
 * There is no queue to lose, so the same comparison repairs a server restored from a backup.
 */
export function createImageSync(
  { records, serverClock, callApi }: SyncDependencies,
  localImages: LocalImages,
) {
  const enqueue = pLimit(1);
  /** The owners whose images were in sync at the last comparison and have not changed since. */
  const syncedOwnerIds = new Set<string>();
  let nextRecheckAt = 0;

  // A comparison reads every card and chat message, so a change with no image starts none.
  records.subscribe(({ ownerId, listWrittenRecords }) => {
    if (syncedOwnerIds.has(ownerId) && listWrittenRecords().some(referencesImage)) {
      syncedOwnerIds.delete(ownerId);
    }
  });

  async function listReferencedIds(ownerIds: string[]): Promise<string[]> {
    const idSets = await Promise.all(
      ownerIds.map((ownerId) => loadReferencedImageIds(records.createReader(ownerId))),
    );
    return idSets.flatMap((ids) => [...ids]);
  }

  /** Does nothing if the image is not on this device. */
  async function uploadImage(ownerId: string, imageId: string): Promise<void> {
    const dataUri = await localImages.readImage(imageId);
    if (!dataUri) return;
    await callApi('uploadImage', { ownerId, imageId, dataUri });
    await localImages.markUploaded([imageId]);
  }

  async function downloadImage(ownerId: string, imageId: string): Promise<void> {
    const { dataUri } = await callApi('downloadImage', { ownerId, imageId });
    if (!dataUri) return;
    await localImages.storeImage(imageId, dataUri);
    await localImages.markUploaded([imageId]);
  }

  async function syncOwnerImages(ownerId: string): Promise<void> {
    // Added first, so that a record written during the transfers removes it again.
    syncedOwnerIds.add(ownerId);
    const referencedIds = await listReferencedIds([ownerId]);
    if (referencedIds.length === 0) return;
    const serverIds = new Set((await callApi('listImages', { ownerId })).imageIds);
    const localIds = await localImages.listIds();
    await localImages.markUploaded([...serverIds]);

    for (const imageId of referencedIds) {
      if (localIds.has(imageId) && serverIds.has(imageId)) continue;
      if (localIds.has(imageId)) await uploadImage(ownerId, imageId).catch(ignoreRejection);
      else if (serverIds.has(imageId)) await downloadImage(ownerId, imageId);
      // Another device has yet to upload it.
      else syncedOwnerIds.delete(ownerId);
    }
  }

  async function syncAllImages(ownerIds: string[]): Promise<void> {
    const now = serverClock.now();
    if (now >= nextRecheckAt) {
      nextRecheckAt = now + RECHECK_INTERVAL_MS;
      syncedOwnerIds.clear();
      await purgeImages(ownerIds);
    }
    try {
      for (const ownerId of ownerIds) {
        if (!syncedOwnerIds.has(ownerId)) await syncOwnerImages(ownerId).catch(ignoreRejection);
      }
    } catch (error) {
      syncedOwnerIds.clear();
      throw error;
    }
  }

  async function purgeImages(ownerIds: string[]): Promise<void> {
    if ((await localImages.listIds()).size === 0) return;
    await localImages.purgeImages(await listReferencedIds(ownerIds), serverClock.now());
  }

  return {
    listReferencedIds,
    uploadImage,
    purgeImages,
    syncImages: (ownerIds: string[]) => enqueue(() => syncAllImages(ownerIds)),
  };
}
