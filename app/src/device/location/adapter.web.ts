import { MINUTE_MS, SECOND_MS } from '@steady/domain/time/clock';
import type { DeviceLocation, FixListener, LocationAccess } from './types';

/** `watchPosition` is silent while a device stays still, so the position is polled. */
const POLL_INTERVAL_MS = MINUTE_MS;
const POSITION_OPTIONS = { maximumAge: 0, timeout: 20 * SECOND_MS };

let fixListener: FixListener | null = null;
let pollTimer: ReturnType<typeof setInterval> | undefined;
/** After "allow this time", some browsers still report the permission as `prompt`. */
let wasAllowed = false;

function readPosition(): Promise<GeolocationCoordinates | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        wasAllowed = true;
        resolve(coords);
      },
      (error) => {
        wasAllowed = error.code !== error.PERMISSION_DENIED;
        resolve(null);
      },
      POSITION_OPTIONS,
    );
  });
}

async function getAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted' || (state === 'prompt' && wasAllowed) ? 'granted' : 'notGranted';
}

async function deliverFix(): Promise<void> {
  const coords = await readPosition();
  if (!coords) return;
  await fixListener?.([
    { at: Date.now(), lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy },
  ]);
}

export const location: DeviceLocation = {
  recordsInBackground: false,
  getAccess,

  async requestAccess() {
    if ((await getAccess()) !== 'granted') await readPosition();
    return getAccess();
  },

  setFixListener(listener) {
    fixListener = listener;
  },

  startUpdates() {
    pollTimer ??= setInterval(() => void deliverFix(), POLL_INTERVAL_MS);
    void deliverFix();
    return Promise.resolve();
  },

  stopUpdates() {
    clearInterval(pollTimer);
    pollTimer = undefined;
    return Promise.resolve();
  },

  getMapsUrl: ({ lat, lng }) =>
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`,
};
