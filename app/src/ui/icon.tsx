import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { ColorName } from './theme/palettes';
import { useTheme } from './theme/theme';

/** A default import from `lucide-react-native/icons/<name>`; the package root bundles every icon. */
export type IconGlyph = ComponentType<{ size?: number; color?: string }>;

const MAX_ICON_SCALE = 1.3;

/** Decorative: the word beside it carries the meaning. */
export function Icon({
  glyph: Glyph,
  color = 'foreground',
  size = 22,
}: {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}) {
  const { colors, textScale } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={Math.round(size * Math.min(textScale, MAX_ICON_SCALE))} color={colors[color]} />
    </View>
  );
}
