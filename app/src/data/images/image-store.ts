import type { SubjectInput } from '@steady/domain/api/records';
import {
  formatDataUri,
  identifyImage,
  parseDataUri,
  type ImageFile,
} from '@steady/domain/images/image-data';
import type { Device } from '../../device/device';
import type { SyncDependencies } from '../sync/sync-owner';
import { createImageSync } from './image-sync';
import { createLocalImages } from './local-images';

interface ImageStoreDependencies extends SyncDependencies {
  device: Device;
  listOwnerIds: () => string[];
}

type ImageOwner = SubjectInput & { kind: 'own' | 'managed' | 'linked' };

export type ImageStore = ReturnType<typeof createImageStore>;

export function createImageStore(dependencies: ImageStoreDependencies) {
  const { database, callApi, device, listOwnerIds } = dependencies;
  const localImages = createLocalImages(database);
  const imageSync = createImageSync(dependencies, localImages);
  /** The server serves a caregiver no image until a record uses it, so an open form reads these. */
  const linkedUploads = new Map<string, string>();

  return {
    subscribe: localImages.subscribe,
    deleteImages: localImages.deleteImages,
    syncImages: imageSync.syncImages,
    /** Uploads at once, for a request that needs the image on the server. */
    uploadImage: imageSync.uploadImage,

    /** Returns the new image's id. A linked person's image goes to the server and never to disk. */
    addImage: async ({ kind, ownerId }: ImageOwner, dataUri: string): Promise<string> => {
      const imageId = device.system.createId();
      if (kind === 'linked') {
        await callApi('uploadImage', { ownerId, imageId, dataUri });
        linkedUploads.set(imageId, dataUri);
      } else {
        await localImages.storeImage(imageId, dataUri);
      }
      return imageId;
    },

    /** The image's data URI; null if it has not arrived. Show it only in an image element. */
    readImage: async (
      { kind, ownerId, viewAs }: ImageOwner,
      imageId: string,
    ): Promise<string | null> => {
      if (kind !== 'linked') return localImages.readImage(imageId);
      return (
        linkedUploads.get(imageId) ??
        (await callApi('downloadImage', { ownerId, viewAs, imageId })).dataUri
      );
    },

    /** For exports. Null if the image is not on this device. */
    readImageFile: async (imageId: string): Promise<ImageFile | null> => {
      const dataUri = await localImages.readImage(imageId);
      return dataUri ? parseDataUri(dataUri) : null;
    },

    /** Stores an exported image under its original id. Bytes that hold no image are skipped. */
    restoreImageFile: async (imageId: string, bytes: Uint8Array): Promise<void> => {
      const image = identifyImage(bytes);
      if (image) await localImages.storeImage(imageId, formatDataUri(image));
    },

    /** Sync does this hourly. A workspace with no account never syncs, so it must call this itself. */
    purgeImages: () => imageSync.purgeImages(listOwnerIds()),

    /** How many images in use exist only on this device. */
    countUnsentImages: async (): Promise<number> => {
      const unsentIds = await localImages.listUnsentIds();
      if (unsentIds.size === 0) return 0;
      const referencedIds = await imageSync.listReferencedIds(listOwnerIds());
      return referencedIds.filter((imageId) => unsentIds.has(imageId)).length;
    },
  };
}
