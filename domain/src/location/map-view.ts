// Web Mercator, as raster tile servers use it. World coordinates run from 0 to 1.

export const TILE_SIZE = 256;
export const MIN_ZOOM = 0;
export const MAX_ZOOM = 18;
const MAX_FITTED_ZOOM = 16;
const FIT_PADDING = 32;
const MAX_LATITUDE = 85.0511;
const EQUATOR_LENGTH_M = 40_075_016.686;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapView {
  center: Coordinates;
  zoom: number;
  width: number;
  height: number;
}

function toRadians(lat: number): number {
  return (Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE) * Math.PI) / 180;
}

function projectToWorld({ lat, lng }: Coordinates) {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI) };
}

function unprojectFromWorld(x: number, y: number): Coordinates {
  const lat = (Math.atan(Math.sinh(2 * Math.PI * (0.5 - y))) * 180) / Math.PI;
  return { lat, lng: (x - 0.5) * 360 };
}

/** The copy of world coordinate `x` that is nearest to `referenceX`, across the antimeridian. */
function unwrapX(x: number, referenceX: number): number {
  return x - Math.round(x - referenceX);
}

export function projectToScreen(coordinates: Coordinates, view: MapView) {
  const point = projectToWorld(coordinates);
  const center = projectToWorld(view.center);
  const worldSize = TILE_SIZE * 2 ** view.zoom;
  return {
    x: view.width / 2 + (unwrapX(point.x, center.x) - center.x) * worldSize,
    y: view.height / 2 + (point.y - center.y) * worldSize,
  };
}

export function getMetersPerPixel(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(lat))) / (TILE_SIZE * 2 ** zoom);
}

/** The closest view that holds every point with its circle of accuracy. `points` is not empty. */
export function fitMapView(
  points: readonly (Coordinates & { accuracyM: number | null })[],
  { width, height }: Pick<MapView, 'width' | 'height'>,
): MapView {
  const circles = points.map((point) => ({
    ...projectToWorld(point),
    radius: (point.accuracyM ?? 0) / getMetersPerPixel(point.lat, 0) / TILE_SIZE,
  }));
  const referenceX = circles[0]?.x ?? 0;
  const left = Math.min(...circles.map(({ x, radius }) => unwrapX(x, referenceX) - radius));
  const right = Math.max(...circles.map(({ x, radius }) => unwrapX(x, referenceX) + radius));
  const top = Math.min(...circles.map(({ y, radius }) => y - radius));
  const bottom = Math.max(...circles.map(({ y, radius }) => y + radius));

  const maxWorldSize = Math.min(
    Math.max(width - 2 * FIT_PADDING, 1) / (right - left),
    Math.max(height - 2 * FIT_PADDING, 1) / (bottom - top),
  );
  const zoom = Math.floor(Math.log2(maxWorldSize / TILE_SIZE));
  return {
    center: unprojectFromWorld((left + right) / 2, (top + bottom) / 2),
    zoom: Math.min(Math.max(zoom, MIN_ZOOM), MAX_FITTED_ZOOM),
    width,
    height,
  };
}

/** The tiles that cover `view`, each with its URL and its position on the screen. */
export function listTiles(urlTemplate: string, { center, zoom, width, height }: MapView) {
  const tileCount = 2 ** zoom;
  const { x, y } = projectToWorld(center);
  const originX = Math.round(x * tileCount * TILE_SIZE - width / 2);
  const originY = Math.round(y * tileCount * TILE_SIZE - height / 2);
  const listIndexes = (origin: number, length: number) => {
    const firstIndex = Math.floor(origin / TILE_SIZE);
    const indexCount = Math.ceil((origin + length) / TILE_SIZE) - firstIndex;
    return Array.from({ length: indexCount }, (_, offset) => firstIndex + offset);
  };

  const rows = listIndexes(originY, height).filter((row) => row >= 0 && row < tileCount);
  return rows.flatMap((row) =>
    listIndexes(originX, width).map((column) => ({
      url: urlTemplate
        .replace('{z}', String(zoom))
        .replace('{x}', String(((column % tileCount) + tileCount) % tileCount))
        .replace('{y}', String(row)),
      left: column * TILE_SIZE - originX,
      top: row * TILE_SIZE - originY,
    })),
  );
}

/** The longest round distance that is at most `maxWidth` pixels wide at the view's centre. */
export function computeScaleBar({ center, zoom }: MapView, maxWidth: number) {
  const metersPerPixel = getMetersPerPixel(center.lat, zoom);
  const maxMeters = maxWidth * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * ([5, 2].find((digit) => digit * magnitude <= maxMeters) ?? 1);
  return { meters, width: meters / metersPerPixel };
}

/** The point that is drawn nearest to a screen position, if it is within `maxDistance` pixels. */
export function findPointNear<Point extends Coordinates>(
  points: readonly Point[],
  view: MapView,
  position: { x: number; y: number },
  maxDistance: number,
): Point | undefined {
  const [nearest] = points
    .map((point) => {
      const { x, y } = projectToScreen(point, view);
      return { point, distance: Math.hypot(x - position.x, y - position.y) };
    })
    .filter(({ distance }) => distance <= maxDistance)
    .sort((a, b) => a.distance - b.distance);
  return nearest?.point;
}
