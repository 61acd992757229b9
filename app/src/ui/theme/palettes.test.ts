import { describe, expect, test } from 'vitest';
import { PALETTES } from './palettes';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS = ['background', 'surface', 'tint', 'calmTint', 'helpTint', 'notice'];
const TEXT_PAIRS = [
  ...['foreground', 'mutedForeground', 'primary', 'calm', 'help'].flatMap((text) =>
    BACKGROUNDS.map((background) => [text, background]),
  ),
  ...['primary', 'calm', 'help'].map((background) => ['onAccent', background]),
];

describe.each(Object.entries(PALETTES))('%s theme', (_name, palette) => {
  test('text has a contrast of at least 7:1', () => {
    const failures = TEXT_PAIRS.filter(
      ([text, background]) => getContrast(palette[text], palette[background]) < 7,
    );
    expect(failures).toEqual([]);
  });

  test.each(['background', 'surface'])('control outlines have at least 3:1 on %s', (background) => {
    expect(getContrast(palette.line, palette[background])).toBeGreaterThanOrEqual(3);
  });
});
