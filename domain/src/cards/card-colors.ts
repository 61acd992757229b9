/** Each named color at full strength. The app shows a tint of it. */
export const CARD_COLORS = {
  plain: '#ffffff',
  blue: '#86a0f2',
  green: '#6baea0',
  yellow: '#d3a521',
  red: '#e18e78',
  purple: '#b684dc',
};
export type CardColorName = keyof typeof CARD_COLORS;
export const CARD_COLOR_NAMES = Object.keys(CARD_COLORS) as CardColorName[];

export function isCustomColor(color: string): boolean {
  return /^#[\da-f]{6}$/i.test(color);
}

/** A card's `color` as `#rrggbb`. A name that only a newer version defines is plain. */
export function resolveCardColor(color: string): string {
  if (isCustomColor(color)) return color;
  return CARD_COLORS[CARD_COLOR_NAMES.find((name) => name === color) ?? 'plain'];
}

export function parseHexChannels(hex: string): number[] {
  return (hex.match(/[\da-f]{2}/gi) ?? []).map((pair) => parseInt(pair, 16));
}

export function formatHexColor(channels: number[]): string {
  const formatChannel = (channel: number) =>
    Math.round(Math.min(channel, 255)).toString(16).padStart(2, '0');
  return `#${channels.map(formatChannel).join('')}`;
}

/** Lays `foreground` over `background`. Both are `#rrggbb`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const backgroundChannels = parseHexChannels(background);
  return formatHexColor(
    parseHexChannels(foreground).map(
      (channel, index) => channel * opacity + (backgroundChannels[index] ?? 0) * (1 - opacity),
    ),
  );
}
