import type { Handler } from '../api/handler';

export const getMapSettings: Handler<'getMapSettings'> = (_input, { mapTileUrl, mapAttribution }) =>
  Promise.resolve({ tileUrl: mapTileUrl, attribution: mapTileUrl ? mapAttribution : null });
