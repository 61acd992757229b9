import { PhotoError, type Photos } from '@steady/app/device/photos/types';
import { parseDataUri } from '@steady/domain/images/image-data';

/** Refuses what the real adapters refuse, but has no codec: an image comes back unchanged. */
export function createFakePhotos() {
  const state = {
    isCameraAllowed: true,
    /** The data URI that the user picks next; null cancels. */
    nextPhoto: null as string | null,
    /** The data URI that Android kept when it closed the app. */
    pendingPhoto: null as string | null,
  };

  const reencodeImage = (dataUri: string): Promise<string> =>
    parseDataUri(dataUri) ? Promise.resolve(dataUri) : Promise.reject(new PhotoError('notAnImage'));

  const photos: Photos = {
    reencodeImage,
    async pickPhoto(source) {
      if (source === 'camera' && !state.isCameraAllowed) throw new PhotoError('cameraDenied');
      return state.nextPhoto === null ? null : reencodeImage(state.nextPhoto);
    },
    recoverPhoto() {
      const { pendingPhoto } = state;
      state.pendingPhoto = null;
      return Promise.resolve(pendingPhoto);
    },
  };
  return { ...photos, state };
}
