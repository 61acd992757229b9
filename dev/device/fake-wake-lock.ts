import type { ScreenWakeLock } from '@steady/app/device/wake-lock/types';

export function createFakeWakeLock() {
  const state = { heldLockCount: 0 };
  const wakeLock: ScreenWakeLock = {
    acquireLock() {
      state.heldLockCount++;
      return () => void state.heldLockCount--;
    },
  };
  return Object.assign(state, wakeLock);
}
