import type { PictureRef } from '@steady/domain/fields';
import { View } from 'react-native';
import { useImage } from '../../data/images/use-image';
import { DecorativeImage } from '../../ui/decorative-image';
import { PALETTES } from '../../ui/theme/palettes';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import type { PictureName } from './picture-names';
import { PICTURE_SOURCES } from './picture-sources';

/** Photos keep their colours, which a user may need to recognise them. */
const LOW_COLOR_STYLE = { filter: 'saturate(0.35)' };

function BundledPicture({ name }: { name: string }) {
  const source = Object.hasOwn(PICTURE_SOURCES, name) && PICTURE_SOURCES[name];
  return source ? <DecorativeImage source={source} /> : null;
}

function OwnImage({ imageId, size }: { imageId: string; size: number }) {
  const { colors, isDark } = useTheme();
  const uri = useImage(imageId);
  const frameStyle = {
    flex: 1,
    borderRadius: Math.min(size / 6, RADIUS.control),
    overflow: 'hidden',
  } as const;
  if (!uri) return <View style={[frameStyle, { backgroundColor: colors.divider }]} />;

  // A symbol drawn in black on a transparent background would be invisible in the dark theme.
  const needsLightBackground = isDark && !uri.startsWith('data:image/jpeg');
  return (
    <View style={[frameStyle, needsLightBackground && { backgroundColor: PALETTES.light.divider }]}>
      <DecorativeImage source={{ uri, cacheKey: imageId }} />
    </View>
  );
}

/** Decorative: the text beside it carries the meaning. Null keeps the space, so rows stay aligned. */
export function Picture({
  picture,
  size,
}: {
  picture: PictureRef | PictureName | null;
  size: number;
}) {
  const { isLowColor } = useTheme();
  const reference: PictureRef | null =
    typeof picture === 'string' ? { kind: 'bundled', name: picture } : picture;
  return (
    <View
      aria-hidden
      style={[
        { width: size, height: size },
        isLowColor && reference?.kind === 'bundled' && LOW_COLOR_STYLE,
      ]}
    >
      {reference?.kind === 'bundled' && <BundledPicture name={reference.name} />}
      {reference?.kind === 'image' && <OwnImage imageId={reference.imageId} size={size} />}
    </View>
  );
}
