import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './types';

export const haptics: Haptics = {
  // The fallback is a full-strength vibration, which would startle.
  playTap: () => trigger('soft', { enableVibrateFallback: false }),
};
