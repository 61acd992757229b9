import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeScaleBar, findPointNear, fitMapView, listTiles, projectToScreen } from './map-view';

const SIZE = { width: 360, height: 280 };
const buildPoint = (lat, lng, accuracyM = null) => ({ lat, lng, accuracyM });
const buildView = (lat, lng, zoom, size = SIZE) => ({ center: { lat, lng }, zoom, ...size });

test('a fitted view holds every point, at the poles and the antimeridian too', () => {
  const buildDegreesArbitrary = (max) =>
    fc.integer({ min: -max * 100, max: max * 100 }).map((n) => n / 100);
  const point = fc
    .tuple(buildDegreesArbitrary(90), buildDegreesArbitrary(180))
    .map(([lat, lng]) => buildPoint(lat, lng));
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const view = fitMapView(points, SIZE);
      return points
        .map((coordinates) => projectToScreen(coordinates, view))
        .every(({ x, y }) => x >= 0 && x <= SIZE.width && y >= 0 && y <= SIZE.height);
    }),
  );
});

test('points on both sides of the antimeridian are fitted as neighbours', () => {
  expect(fitMapView([buildPoint(-16.8, 179.99), buildPoint(-16.8, -179.99)], SIZE).zoom).toBe(14);
});

test('an approximate point is fitted with its whole circle', () => {
  expect(fitMapView([buildPoint(40, 0, 3000)], SIZE).zoom).toBe(12);
});

test('the tile under central London at zoom 10 is 511/340', () => {
  const view = buildView(51.5074, -0.1278, 10, { width: 2, height: 2 });
  expect(listTiles('/{z}/{x}/{y}', view).map(({ url }) => url)).toEqual(['/10/511/340']);
});

test('tile columns wrap at the antimeridian, and rows end at the pole', () => {
  const tiles = listTiles('/{z}/{x}/{y}', buildView(85, 180, 2));
  expect(tiles.map(({ url }) => url)).toEqual(['/2/3/0', '/2/0/0']);
});

test('at the equator and zoom 16, the scale bar shows 200 m in 84 pixels', () => {
  expect(computeScaleBar(buildView(0, 0, 16), 100)).toEqual({
    meters: 200,
    width: expect.closeTo(83.7, 1),
  });
});

test.each([
  [10, true],
  [30, false],
])('a tap %i pixels from a point finds it: %s', (offset, isFound) => {
  const position = { x: 180 + offset, y: 140 };
  const found = findPointNear([buildPoint(40, 0)], buildView(40, 0, 12), position, 24);
  expect(found !== undefined).toBe(isFound);
});
