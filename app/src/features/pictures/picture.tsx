import type { PictureRef } from '@steady/domain/fields';
import { Image } from 'expo-image';
import { View } from 'react-native';
import type { PictureName } from './picture-names';
import { PICTURE_SOURCES } from './picture-sources';

/** Decorative: the text beside it carries the meaning. Null keeps the space, so rows stay aligned. */
export function Picture({
  picture,
  size,
}: {
  picture: PictureRef | PictureName | null;
  size: number;
}) {
  const name = typeof picture === 'string' ? picture : picture?.kind === 'bundled' && picture.name;
  const source = name ? PICTURE_SOURCES[name] : undefined;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {!!source && (
        <Image source={source} accessibilityLabel="" contentFit="contain" style={{ flex: 1 }} />
      )}
    </View>
  );
}
