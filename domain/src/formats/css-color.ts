import { blendColors, formatHexColor, parseHexChannels } from '../cards/card-colors';

/** Red, green, blue and, if given, alpha, each from 0 to 255. */
function parseChannels(color: string): number[] {
  if (/^#[\da-f]{3,4}$/i.test(color)) return parseHexChannels(color.replace(/\w/g, '$&$&'));
  if (/^#([\da-f]{2}){3,4}$/i.test(color)) return parseHexChannels(color);
  if (!/^rgba?\([\d\s.,/]+\)$/i.test(color)) return [];
  const numbers = color.match(/\d*\.?\d+/g) ?? [];
  return numbers.map((number, index) => Number(number) * (index === 3 ? 255 : 1));
}

/** Reads `rgb()`, `rgba()` or hex as the `#rrggbb` that it shows on white. */
export function parseCssColor(color: string): string | undefined {
  const channels = parseChannels(color);
  if (channels.length < 3) return undefined;
  const opacity = Math.min((channels[3] ?? 255) / 255, 1);
  return blendColors(formatHexColor(channels.slice(0, 3)), '#ffffff', opacity);
}

export function formatCssColor(hex: string): string {
  return `rgb(${parseHexChannels(hex).join(', ')})`;
}
