import type { Haptics } from '@steady/app/device/haptics/types';

export function createFakeHaptics() {
  const state = { tapCount: 0 };
  const haptics: Haptics = { playTap: () => void state.tapCount++ };
  return Object.assign(state, haptics);
}
