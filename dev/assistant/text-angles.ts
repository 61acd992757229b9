import type { Page } from './prepare-page';

const INK_THRESHOLD = 128;
const INK_SAMPLE_STRIDE = 7;
const MAX_POINT_COUNT = 20_000;
const PROFILE_BIN_SIZE = 8;
const MIN_CONTRAST_RATIO = 2;

function sampleInk({ pixels, width, height }: Page) {
  const points: { x: number; y: number }[] = [];
  for (let index = 0; index < pixels.length; index += INK_SAMPLE_STRIDE) {
    if ((pixels[index] ?? 0) >= INK_THRESHOLD) continue;
    const point = { x: index % width, y: Math.floor(index / width) };
    // The photo's own straight borders would score as lines, so only an ellipse is sampled.
    if (Math.hypot(point.x / width - 0.5, point.y / height - 0.5) < 0.52) points.push(point);
  }
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  return points.filter((_point, index) => index % stride === 0);
}

/**
 * The clockwise angles at which lines of text may run, in degrees, best first. Projected along
 * such an angle, ink alternates sharply between lines and gaps. A texture has no such angle.
 */
export function findTextAngles(page: Page): number[] {
  const { width, height } = page;
  const inkPoints = sampleInk(page);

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

  const ranked = Array.from({ length: 180 }, (_, index) => index - 89)
    .map((angle) => ({ angle, contrast: measureContrast(angle) }))
    .sort((first, second) => second.contrast - first.contrast);
  const medianContrast = ranked[ranked.length / 2]?.contrast ?? 0;
  const [best, ...others] = ranked
    .filter(({ contrast }) => contrast > medianContrast * MIN_CONTRAST_RATIO)
    .map(({ angle }) => angle);
  if (best === undefined) return [];
  // The edge of a page or a column of bullets can outscore the lines that cross it.
  const crossing = others.find((angle) => Math.abs(Math.abs(angle - best) - 90) < 45);
  return crossing === undefined ? [best] : [best, crossing];
}
