import { readFile } from 'node:fs/promises';
import { DARK_PICTURE_NAMES } from '@steady/app/features/pictures/dark-picture-names';
import { PICTURE_NAMES } from '@steady/app/features/pictures/picture-names';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const MAX_DARK_CHANNEL_VALUE = 110;
const MIN_DARK_FRACTION = 0.55;

/** The fraction of the picture's opaque pixels that are dark in all three channels. */
async function measureDarkFraction(name) {
  const svg = await readFile(new URL(`../../app/public/pictures/${name}.svg`, import.meta.url));
  const pixels = await sharp(svg).resize(32, 32).raw().toBuffer();
  let opaqueCount = 0;
  let darkCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const [red, green, blue, alpha] = pixels.subarray(offset, offset + 4);
    if (alpha < 128) continue;
    opaqueCount++;
    if (Math.max(red, green, blue) <= MAX_DARK_CHANNEL_VALUE) darkCount++;
  }
  return darkCount / opaqueCount;
}

test('DARK_PICTURE_NAMES lists the pictures that are mostly dark', async () => {
  const fractions = await Promise.all(PICTURE_NAMES.map(measureDarkFraction));
  const darkNames = PICTURE_NAMES.filter((_, index) => fractions[index] >= MIN_DARK_FRACTION);

  expect(DARK_PICTURE_NAMES).toEqual(new Set(darkNames));
});
