import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../device/device-context';

/** Keeps the screen on while the calling screen is in front and `isEnabled` is true. */
export function useWakeLock(isEnabled = true): void {
  const { wakeLock, system } = useDevice();
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) return;
    let releaseLock = wakeLock.acquireLock();
    // A browser drops the lock whenever the page is hidden.
    const unsubscribe = system.onResume(() => {
      releaseLock();
      releaseLock = wakeLock.acquireLock();
    });
    return () => {
      unsubscribe();
      releaseLock();
    };
  }, [wakeLock, system, isActive]);
}
