import { IMAGE_EDGES } from '@steady/domain/images/image-data';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { LocalValue } from '../../data/local-values/local-values';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useWorkspace } from '../../data/session/session-context';
import { useSubject } from '../../data/subject/subject';
import { useDevice } from '../../device/device-context';
import type { PhotoSource } from '../../device/photos/types';

/** The route that is waiting for a photo. Android may close the app while the camera is open. */
const requestingPathValue: LocalValue<string | null> = {
  key: 'photoRequestPath',
  defaultValue: null,
};

interface PhotoPickerOptions {
  size: keyof typeof IMAGE_EDGES;
  onPicked: (imageId: string) => void;
}

/** Stores a photo as an image of the subject. `error` is the latest refusal or failure. */
export function usePhotoPicker({ size, onPicked }: PhotoPickerOptions) {
  const { photos } = useDevice();
  const { images, account } = useWorkspace();
  const subject = useSubject();
  const pathname = usePathname();
  const [requestingPath, setRequestingPath] = useLocalValue(requestingPathValue);
  const [error, setError] = useState<unknown>(null);

  async function receivePhoto(pendingPhoto: Promise<string | null>): Promise<void> {
    setError(null);
    try {
      const dataUri = await pendingPhoto;
      if (!dataUri) return;
      if (!account) await images.purgeImages();
      onPicked(await images.addImage(subject, dataUri));
    } catch (caught) {
      setError(caught);
    } finally {
      setRequestingPath(null);
    }
  }

  const recoverPhoto = useEffectEvent(() => {
    if (requestingPath === pathname) void receivePhoto(photos.recoverPhoto(IMAGE_EDGES[size]));
  });
  useEffect(() => recoverPhoto(), []);

  function pickPhoto(source: PhotoSource): Promise<void> {
    setRequestingPath(pathname);
    return receivePhoto(photos.pickPhoto(source, IMAGE_EDGES[size]));
  }

  return { pickPhoto, error };
}
