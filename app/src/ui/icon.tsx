import type { LucideIconData } from '@lucide/icons';
import { createElement, type ElementType } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Svg } from './svg';
import type { ColorName } from './theme/palettes';
import { useTheme } from './theme/theme';

/** A default import from `@lucide/icons/icons/<name>`; the package root bundles every icon. */
export type IconGlyph = LucideIconData;

const MAX_ICON_SCALE = 1.3;
const SHAPES: Record<string, ElementType> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

/** Decorative: the word beside it carries the meaning. */
export function Icon({
  glyph,
  color = 'foreground',
  size = 22,
}: {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}) {
  const { colors, textScale } = useTheme();
  const scaledSize = Math.round(size * Math.min(textScale, MAX_ICON_SCALE));
  return (
    <View aria-hidden>
      <Svg
        width={scaledSize}
        height={scaledSize}
        viewBox="0 0 24 24"
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {glyph.node.map(([tag, attributes]) => createElement(SHAPES[tag] ?? Path, attributes))}
      </Svg>
    </View>
  );
}
