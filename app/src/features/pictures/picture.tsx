import type { PictureRef } from '@steady/domain/fields';
import { View } from 'react-native';
import { useImage } from '../../data/images/use-image';
import { DecorativeImage } from '../../ui/decorative-image';
import { PALETTES } from '../../ui/theme/palettes';
import { RADIUS, useTheme } from '../../ui/theme/theme';
import { DARK_PICTURE_NAMES } from './dark-picture-names';
import type { PictureName } from './picture-names';
import { PICTURE_SOURCES } from './picture-sources';

/** Photos keep their colours, which a user may need to recognise them. */
const LOW_COLOR_STYLE = { filter: 'saturate(0.35)' };

/** Shown in the dark theme behind a picture that would be invisible without it. */
const BACKDROP_COLOR = PALETTES.dark.mutedForeground;

const getCornerRadius = (size: number) => Math.min(size / 6, RADIUS.control);

function BundledPicture({ name }: { name: string }) {
  const source = Object.hasOwn(PICTURE_SOURCES, name) && PICTURE_SOURCES[name];
  return source ? <DecorativeImage source={source} /> : null;
}

function OwnImage({ imageId, size }: { imageId: string; size: number }) {
  const { colors, isDark } = useTheme();
  const uri = useImage(imageId);
  const frameStyle = {
    flex: 1,
    borderRadius: getCornerRadius(size),
    overflow: 'hidden',
  } as const;
  if (!uri) return <View style={[frameStyle, { backgroundColor: colors.divider }]} />;

  // An image with transparency can be a symbol drawn in black.
  const needsBackdrop = isDark && !uri.startsWith('data:image/jpeg');
  return (
    <View style={[frameStyle, needsBackdrop && { backgroundColor: BACKDROP_COLOR }]}>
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
  const { isDark, isLowColor } = useTheme();
  const reference: PictureRef | null =
    typeof picture === 'string' ? { kind: 'bundled', name: picture } : picture;
  const needsBackdrop =
    isDark && reference?.kind === 'bundled' && DARK_PICTURE_NAMES.has(reference.name);
  return (
    <View
      aria-hidden
      style={[
        { width: size, height: size },
        isLowColor && reference?.kind === 'bundled' && LOW_COLOR_STYLE,
        needsBackdrop && {
          padding: size / 12,
          borderRadius: getCornerRadius(size),
          backgroundColor: BACKDROP_COLOR,
        },
      ]}
    >
      {reference?.kind === 'bundled' && <BundledPicture name={reference.name} />}
      {reference?.kind === 'image' && <OwnImage imageId={reference.imageId} size={size} />}
    </View>
  );
}
