import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createLocalAssistant } from './local-assistant';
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

/** Repeatable noise that looks like a coarse carpet. */
function drawCarpet() {
  const pixels = createHash('shake128', { outputLength: 320 * 240 }).digest();
  return sharp(pixels, { raw: { width: 320, height: 240, channels: 1 } }).resize(1600, 1200);
}

test('reads a note that lies on a carpet', async () => {
  const input = await renderNote(NOTE, { width: 1000, height: 700 });

  expect(await readSteps(await drawCarpet().composite([{ input }]).jpeg().toBuffer())).toEqual(
    STEPS,
  );
});

test('finds no steps in a photo with no text', async () => {
  expect(await readSteps(await drawCarpet().jpeg().toBuffer())).toEqual([]);
});

test('the assistant quotes a photo of prose and gives no steps', async () => {
  const bytes = await renderNote('The pool is closed on Monday.');

  const reply = await createLocalAssistant().createReply({
    text: 'What are the steps?',
    photo: { mimeType: 'image/jpeg', bytes },
    language: 'en',
    channel: 'chat',
    history: [],
  });

  expect(reply.text).toContain('pool is closed');
  expect(reply.steps).toBeUndefined();
});
