import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { Image, type ImageRef as DecodedImage } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import {
  computeBoundedSize,
  getMimeType,
  isPhotoTooLarge,
  JPEG_QUALITY,
  MAX_PNG_LENGTH,
  supportsTransparency,
} from './encoding';
import { PhotoError, type Photos } from './types';

async function saveAsDataUri(image: ImageRef, format: SaveFormat): Promise<string> {
  const { uri, base64 } = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
  new File(uri).delete();
  return `data:image/${format};base64,${base64}`;
}

async function encodeImage(source: string | DecodedImage, mimeType: string, maxEdge: number) {
  const context = ImageManipulator.manipulate(source);
  const original = await context.renderAsync();
  const bounded = await context.resize(computeBoundedSize(original, maxEdge)).renderAsync();
  try {
    if (supportsTransparency(mimeType)) {
      const png = await saveAsDataUri(bounded, SaveFormat.PNG);
      if (png.length <= MAX_PNG_LENGTH) return png;
    }
    return await saveAsDataUri(bounded, SaveFormat.JPEG);
  } finally {
    // An import encodes hundreds of bitmaps, faster than the garbage collector frees them.
    for (const nativeObject of [context, original, bounded]) nativeObject.release();
  }
}

async function encodePickedPhoto({ assets }: ImagePickerResult, maxEdge: number) {
  const asset = assets?.[0];
  if (!asset) return null;
  try {
    if (isPhotoTooLarge(asset, asset.fileSize ?? 0))
      throw new PhotoError('tooLarge', asset.fileName);
    // The manipulator decodes at full size, which a large photo has no memory for.
    const decoded = await Image.loadAsync(asset.uri, { maxWidth: maxEdge, maxHeight: maxEdge });
    // Android cannot turn a decoded animation into a bitmap.
    return await encodeImage(
      decoded.isAnimated ? asset.uri : decoded,
      asset.mimeType ?? '',
      maxEdge,
    );
  } catch (error) {
    throw error instanceof PhotoError ? error : new PhotoError('notAnImage', asset.fileName);
  } finally {
    // The picker's copy in the cache directory still has its GPS tags.
    if (asset.uri.startsWith('file:')) new File(asset.uri).delete();
  }
}

export const photos: Photos = {
  async pickPhoto(source, maxEdge) {
    // The system's photo picker needs no permission.
    if (source === 'library') return encodePickedPhoto(await launchImageLibraryAsync(), maxEdge);
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (!granted) throw new PhotoError('cameraDenied');
    return encodePickedPhoto(await launchCameraAsync(), maxEdge);
  },

  async recoverPhoto(maxEdge) {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? encodePickedPhoto(result, maxEdge) : null;
  },

  reencodeImage: (dataUri, maxEdge) =>
    encodeImage(dataUri, getMimeType(dataUri), maxEdge).catch(() => {
      throw new PhotoError('notAnImage');
    }),
};
