import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenWakeLock } from './types';

let lockCount = 0;

// Both calls can reject, as on low battery. Timers read the clock, so they lose nothing then.
export const wakeLock: ScreenWakeLock = {
  acquireLock() {
    const tag = `steady-${++lockCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
