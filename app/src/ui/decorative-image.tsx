import { Image, type ImageSource } from 'expo-image';

export interface DecorativeImageProps {
  source: ImageSource | string | number;
}

/** Fits its parent, and is hidden from screen readers. */
export function DecorativeImage({ source }: DecorativeImageProps) {
  return (
    <Image
      source={source}
      // The default policy would write an unencrypted copy of a user's photo to disk.
      cachePolicy={typeof source === 'number' ? 'memory' : 'none'}
      accessibilityLabel=""
      contentFit="contain"
      style={{ flex: 1 }}
    />
  );
}
