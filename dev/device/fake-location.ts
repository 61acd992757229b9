import type {
  DeviceLocation,
  FixListener,
  LocationAccess,
} from '@steady/app/device/location/types';
import type { LocationPoint } from '@steady/domain/entities/location';

interface FakeLocationState {
  access: LocationAccess;
  /** What the user answers to the system's prompt. */
  promptAnswer: LocationAccess;
  /** As on a phone, it survives a relaunch of the app. */
  isUpdating: boolean;
}

export function createFakeLocation() {
  const state: FakeLocationState = {
    access: 'notGranted',
    promptAnswer: 'granted',
    isUpdating: false,
  };
  let fixListener: FixListener | null = null;

  const location: DeviceLocation = {
    recordsInBackground: true,
    getAccess: () => Promise.resolve(state.access),
    requestAccess() {
      state.access = state.promptAnswer;
      return Promise.resolve(state.access);
    },
    setFixListener(listener) {
      fixListener = listener;
    },
    startUpdates() {
      if (state.access === 'notGranted') {
        return Promise.reject(new Error('Location updates need the foreground permission'));
      }
      state.isUpdating = true;
      return Promise.resolve();
    },
    stopUpdates() {
      state.isUpdating = false;
      return Promise.resolve();
    },
    getMapsUrl: ({ lat, lng }) => `geo:${lat},${lng}`,
  };

  return {
    ...location,
    state,
    /** Delivers an unfiltered batch, even after `stopUpdates`: a phone may have one in flight. */
    deliverFixes: async (fixes: LocationPoint[]) => fixListener?.(fixes),
  };
}
