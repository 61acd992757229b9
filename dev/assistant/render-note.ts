import { createRequire } from 'node:module';
import sharp from 'sharp';

interface NoteOptions {
  width?: number;
  height?: number;
  /** Clockwise, applied to the pixels. */
  rotationDegrees?: number;
  exifOrientation?: number;
  hasShadow?: boolean;
  isLightOnDark?: boolean;
}

/** The app's own typeface, so the image does not depend on the system's fonts. */
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf',
);

function drawShadow(width: number, height: number): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="shadow">
      <stop offset="0.3" stop-opacity="0.75"/><stop offset="0.6" stop-opacity="0"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#shadow)"/>
  </svg>`);
}

/** Draws `text` as a JPEG photo of a printed note, for tests. */
export async function renderNote(text: string, options: NoteOptions = {}): Promise<Buffer> {
  const { width = 1600, height = 1200, rotationDegrees = 0, exifOrientation = 1 } = options;
  const font = { font: 'Atkinson Hyperlegible Next 14', fontfile: FONT_FILE };
  const ink = await sharp({ text: { text, ...font, dpi: 400, spacing: 30, rgba: true } })
    .flatten({ background: 'white' })
    .extend({ top: 400, bottom: 400, left: 400, right: 400, background: 'white' })
    .png()
    .toBuffer();
  const page = await sharp(ink).rotate(rotationDegrees, { background: 'white' }).toBuffer();
  return sharp(page)
    .resize(width, height, { fit: 'contain', background: 'white' })
    .composite(options.hasShadow ? [{ input: drawShadow(width, height) }] : [])
    .negate(options.isLightOnDark ?? false)
    .withMetadata({ orientation: exifOrientation })
    .jpeg()
    .toBuffer();
}
