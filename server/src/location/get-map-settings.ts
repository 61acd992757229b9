import type { Handler } from '../api/handler';

export const getMapSettings: Handler<'getMapSettings'> = (_input, { mapTileUrl }) =>
  Promise.resolve({ tileUrl: mapTileUrl });
