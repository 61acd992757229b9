import { getMapSettings } from './get-map-settings';
import { purgeLocationPoints } from './purge-location-points';

export const location = { handlers: { getMapSettings }, jobs: [purgeLocationPoints], tables: [] };
