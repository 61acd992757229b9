import type { Haptics } from './types';

const TAP_DURATION_MS = 15;

export const haptics: Haptics = {
  playTap() {
    if ('vibrate' in navigator) navigator.vibrate(TAP_DURATION_MS);
  },
};
