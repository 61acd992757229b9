import {
  blendColors,
  CARD_COLORS,
  isCustomColor,
  resolveCardColor,
} from '@steady/domain/cards/card-colors';
import { PALETTES, type Palette } from '../../ui/theme/palettes';

/** The strongest tints at which text keeps a contrast of 7:1 on any color. */
const LIGHT_TINT_OPACITY = 0.22;
const DARK_TINT_OPACITY = 0.15;

/** A card's fill. An imported color often codes a word class, so its outline shows it in full. */
export function getCardSurfaceStyle(color: string, palette: Palette) {
  const hex = resolveCardColor(color);
  if (hex === CARD_COLORS.plain || palette === PALETTES.lowColor) {
    return { backgroundColor: palette.surface };
  }
  const opacity = palette === PALETTES.dark ? DARK_TINT_OPACITY : LIGHT_TINT_OPACITY;
  return {
    backgroundColor: blendColors(hex, palette.surface, opacity),
    ...(isCustomColor(color) && { borderWidth: 2, borderColor: hex }),
  };
}
