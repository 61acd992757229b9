import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readSteps } from './photo-steps';
import { renderNote } from './render-note';

const STEPS = ['Fill the watering can', 'Water the 3 pots by the window', 'Put the can back'];
const NOTE = `Plant care\n\n${STEPS.map((step, index) => `${index + 1}. ${step}`).join('\n')}`;

test.each([
  ['upright', {}],
  ['tilted', { rotationDegrees: 17 }],
  ['sideways', { rotationDegrees: 90 }],
  ['upside down', { rotationDegrees: 180 }],
  ['rotated by EXIF', { rotationDegrees: 270, exifOrientation: 6 }],
  ['in shadow', { hasShadow: true }],
  ['light on dark', { isLightOnDark: true }],
])('reads a note that is %s', async (_name, options) => {
  expect(await readSteps(await renderNote(NOTE, options))).toEqual(STEPS);
});

test('reads Spanish bullets with their accents', async () => {
  const photo = await renderNote(
    'Merienda\n\n• Lávate las manos\n• Añade el azúcar\n• Sirve el café',
  );

  expect(await readSteps(photo)).toEqual(['Lávate las manos', 'Añade el azúcar', 'Sirve el café']);
});

test('finds no steps in a photo with no text', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const photo = sharp({
    create: { width: 80, height: 60, channels: 3, background: 'gray', noise },
  });

  expect(await readSteps(await photo.jpeg().toBuffer())).toEqual([]);
});
