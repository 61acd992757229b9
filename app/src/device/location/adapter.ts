import { MIN_POINT_INTERVAL_MS } from '@steady/domain/location/recording-rules';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { DeviceLocation, LocationAccess } from './types';

const TASK_NAME = 'record-location';

async function toAccess({ granted }: Location.PermissionResponse): Promise<LocationAccess> {
  if (!granted) return 'notGranted';
  return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'servicesOff';
}

// With a foreground service on Android and the location background mode on iOS, updates continue
// in the background on the foreground permission alone, so "Always" is never requested.
export const location: DeviceLocation = {
  recordsInBackground: true,
  getAccess: () => Location.getForegroundPermissionsAsync().then(toAccess),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(toAccess),

  setFixListener(listener) {
    defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) return;
      await listener(
        data.locations.map(({ timestamp, coords }) => ({
          // iOS reports fractions of a millisecond.
          at: Math.round(timestamp),
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        })),
      );
    });
  },

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.Balanced,
      timeInterval: MIN_POINT_INTERVAL_MS,
      distanceInterval: 0,
      // The native default is true, and a paused iOS session does not resume in the background.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  getMapsUrl: ({ lat, lng }) =>
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${lat},${lng}&q=${lat},${lng}`
      : `geo:${lat},${lng}?q=${lat},${lng}`,
};
