import type { Haptics } from '@steady/app/device/haptics/types';

export function createFakeHaptics() {
  return {} satisfies Haptics;
}
