import sharp from 'sharp';

const PAGE_SIDE = 1600;
const PAGE_DPI = 200;
const WHITE = 255;
const THUMBNAIL_SIDE = 400;
const BACKGROUND_BLUR_SIGMA = 6;
/** In thumbnail pixels: about one line of text. */
const CELL_SIDE = 10;
const MASK_BLUR_SIGMA = 1.5;
const MAX_SHADE_RATIO = 1.025;
const MAX_CURVATURE = 4;
const MIN_FLAT_SHARE = 0.4;
/** After division by the background, anything lighter than this is paper. */
const PAPER_LEVEL = 235;

/** One byte a pixel, in gray. */
export interface Page {
  pixels: Uint8Array;
  width: number;
  height: number;
}

function openPage({ pixels, width, height }: Page) {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColorspace('b-w');
}

async function toPage(image: ReturnType<typeof sharp>): Promise<Page> {
  const { data, info } = await image.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

async function scalePixels(page: Page, { width, height }: Page): Promise<Uint8Array> {
  return (await toPage(openPage(page).resize(width, height, { fit: 'fill' }))).pixels;
}

/** On paper many pixels share one shade, or shade evenly in a shadow. On carpet or wood they do not. */
function isPaperCell({ pixels, width }: Page, column: number, row: number): boolean {
  const getValue = (index: number) => pixels[index] ?? 0;
  const getCurvature = (index: number, stride: number) =>
    Math.abs(2 * getValue(index) - getValue(index - stride) - getValue(index + stride));
  const indexes = Array.from({ length: CELL_SIDE ** 2 }, (_, offset) => {
    const y = row * CELL_SIDE + Math.floor(offset / CELL_SIDE);
    return y * width + column * CELL_SIDE + (offset % CELL_SIDE);
  });
  const minCount = indexes.length * MIN_FLAT_SHARE;

  const evenIndexes = indexes.filter(
    (index) => getCurvature(index, 1) + getCurvature(index, width) <= MAX_CURVATURE,
  );
  if (evenIndexes.length >= minCount) return true;
  const values = Uint8Array.from(indexes, getValue).sort();
  return values.some(
    (value, index) => (values[index + minCount] ?? Infinity) <= value * MAX_SHADE_RATIO + 1,
  );
}

/** Keeps the cells whose neighborhood is at least `minShare` white. */
async function smoothMask(mask: Page, minShare: number): Promise<Page> {
  const { pixels } = await toPage(openPage(mask).blur(MASK_BLUR_SIGMA));
  return { ...mask, pixels: pixels.map((value) => (value >= WHITE * minShare ? WHITE : 0)) };
}

/** White where `thumbnail` shows paper. Text recognition takes minutes on the texture around it. */
async function findPaper(thumbnail: Page): Promise<Page> {
  const width = Math.max(1, Math.floor(thumbnail.width / CELL_SIDE));
  const height = Math.max(1, Math.floor(thumbnail.height / CELL_SIDE));
  const pixels = Uint8Array.from({ length: width * height }, (_, index) =>
    isPaperCell(thumbnail, index % width, Math.floor(index / width)) ? WHITE : 0,
  );
  // The first pass fills the holes that dense print leaves. The second one cuts the page's rim.
  const filled = await smoothMask({ pixels, width, height }, 0.4);
  const mask = await smoothMask(filled, 0.8);
  // A page is convex, so whatever lies between two of its cells is print and must stay.
  for (let row = 0; row < height; row += 1) {
    const cells = mask.pixels.subarray(row * width, (row + 1) * width);
    if (cells.includes(WHITE)) cells.fill(WHITE, cells.indexOf(WHITE), cells.lastIndexOf(WHITE));
  }
  // A grainy photo has no flat cells at all, and may still be readable.
  return mask.pixels.includes(WHITE) ? mask : { ...mask, pixels: mask.pixels.fill(WHITE) };
}

/** Applies the EXIF rotation and scales, then removes shadows and whatever surrounds the page. */
export async function preparePage(bytes: Uint8Array): Promise<Page> {
  const photo = await toPage(
    sharp(bytes, { autoOrient: true })
      .resize(PAGE_SIDE, PAGE_SIDE, { fit: 'inside' })
      .flatten({ background: 'white' }),
  );
  const thumbnail = await toPage(
    openPage(photo).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', kernel: 'linear' }),
  );
  const blurred = await toPage(openPage(thumbnail).blur(BACKGROUND_BLUR_SIGMA));
  const background = await scalePixels(blurred, photo);
  const paper = await scalePixels(await findPaper(thumbnail), photo);
  const masked = photo.pixels.map((value, index) =>
    (paper[index] ?? 0) > WHITE / 2 ? value : (background[index] ?? 0),
  );

  // Text is the minority of pixels, so it decides the sign of the deviations' third moment.
  const skew = masked.reduce((sum, value, index) => {
    const deviation = value - (background[index] ?? 0);
    return sum + deviation * deviation * deviation;
  }, 0);
  const toDarkOnLight = (value = 0) => (skew > 0 ? WHITE - value : value);
  // Dividing the photo by its own blur removes shadows.
  const pixels = masked.map((value, index) =>
    Math.min(
      PAPER_LEVEL,
      (WHITE * (toDarkOnLight(value) + 1)) / (toDarkOnLight(background[index]) + 1),
    ),
  );
  return toPage(openPage({ ...photo, pixels }).normalize({ lower: 0, upper: 100 }));
}

export function renderRotatedPage(page: Page, clockwiseDegrees: number): Promise<Buffer> {
  return openPage(page)
    .rotate(clockwiseDegrees, { background: 'white' })
    .withDensity(PAGE_DPI)
    .png({ compressionLevel: 1 })
    .toBuffer();
}
