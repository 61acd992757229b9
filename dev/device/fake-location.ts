import type { DeviceLocation } from '@steady/app/device/location/types';

export function createFakeLocation() {
  return {} satisfies DeviceLocation;
}
