import sharp from 'sharp';

const PAGE_SIDE = 1600;
const BACKGROUND_SIDE = 200;
const BACKGROUND_BLUR_SIGMA = 3;
const WHITE = 255;
const INK_THRESHOLD = 170;
const INK_SAMPLE_STRIDE = 7;
const PROFILE_BIN_SIZE = 8;

/** One byte a pixel, in gray. */
export interface Page {
  pixels: Uint8Array;
  width: number;
  height: number;
}

function openPage({ pixels, width, height }: Page) {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColorspace('b-w');
}

/** Applies the EXIF rotation, scales, and divides the page by its own blur to remove shadows. */
export async function preparePage(bytes: Uint8Array): Promise<Page> {
  const { data, info } = await sharp(bytes, { autoOrient: true })
    .resize(PAGE_SIDE, PAGE_SIDE, { fit: 'inside' })
    .flatten({ background: 'white' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const blurred = await openPage({ pixels: data, width, height })
    .resize(BACKGROUND_SIDE, BACKGROUND_SIDE, { fit: 'inside' })
    .blur(BACKGROUND_BLUR_SIGMA)
    .png()
    .toBuffer();
  const background = await sharp(blurred)
    .resize(width, height, { fit: 'fill' })
    .grayscale()
    .raw()
    .toBuffer();

  // Text is the minority of pixels, so it decides the sign of the deviations' third moment.
  const skew = data.reduce((sum, value, index) => sum + (value - (background[index] ?? 0)) ** 3, 0);
  const toDarkOnLight = (value = 0) => (skew > 0 ? WHITE - value : value);
  const pixels = data.map((value, index) =>
    Math.min(WHITE, (WHITE * (toDarkOnLight(value) + 1)) / (toDarkOnLight(background[index]) + 1)),
  );
  return { pixels, width, height };
}

/**
 * The clockwise angle of the text lines in degrees, from -89 to 90. Projected along that angle,
 * ink alternates most sharply between lines and the gaps between them.
 */
export function estimateTextAngle({ pixels, width, height }: Page): number {
  const inkPoints: { x: number; y: number }[] = [];
  for (let index = 0; index < pixels.length; index += INK_SAMPLE_STRIDE) {
    const isInk = (pixels[index] ?? WHITE) < INK_THRESHOLD;
    if (isInk) inkPoints.push({ x: index % width, y: Math.floor(index / width) });
  }

  function measureContrast(angle: number): number {
    const sine = Math.sin((angle * Math.PI) / 180);
    const cosine = Math.cos((angle * Math.PI) / 180);
    const profile = new Int32Array(Math.ceil((2 * width + height) / PROFILE_BIN_SIZE));
    for (const { x, y } of inkPoints) {
      const bin = Math.floor((y * cosine - x * sine + width) / PROFILE_BIN_SIZE);
      profile[bin] = (profile[bin] ?? 0) + 1;
    }
    return profile.reduce((sum, count, bin) => sum + (count - (profile[bin - 1] ?? 0)) ** 2, 0);
  }

  let best = { angle: 0, contrast: measureContrast(0) };
  for (let angle = -89; angle <= 90; angle += 1) {
    const contrast = measureContrast(angle);
    if (contrast > best.contrast) best = { angle, contrast };
  }
  return best.angle;
}

export function renderRotatedPage(page: Page, clockwiseDegrees: number): Promise<Buffer> {
  return openPage(page)
    .rotate(clockwiseDegrees, { background: 'white' })
    .png({ compressionLevel: 1 })
    .toBuffer();
}
