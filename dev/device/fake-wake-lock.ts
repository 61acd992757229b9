import type { ScreenWakeLock } from '@steady/app/device/wake-lock/types';

export function createFakeWakeLock() {
  return {} satisfies ScreenWakeLock;
}
