import type { LocationPoint } from '@steady/domain/entities/location';
import type { Coordinates } from '@steady/domain/location/map-view';

/** `servicesOff`: the app has the permission, but the device's location switch is off. */
export type LocationAccess = 'granted' | 'notGranted' | 'servicesOff';

/** Fixes arrive in batches and at any rate. The listener decides which to keep. */
export type FixListener = (fixes: LocationPoint[]) => Promise<void>;

export interface DeviceLocation {
  /** False in a browser, which gives positions only while the page is open. */
  recordsInBackground: boolean;
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system's prompt, unless the user has already answered it permanently. */
  requestAccess: () => Promise<LocationAccess>;
  /** Call it once, at module scope: the system unregisters a task that a launch leaves undefined. */
  setFixListener: (listener: FixListener) => void;
  /** Call it in the foreground. Android shows `notice` for as long as updates run. */
  startUpdates: (notice: { title: string; body: string }) => Promise<void>;
  stopUpdates: () => Promise<void>;
  /** A link that shows `coordinates` in the platform's maps app. */
  getMapsUrl: (coordinates: Coordinates) => string;
}
