import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useViewer } from '../../data/subject/viewer';
import { useDevice } from '../../device/device-context';

/** Plays one gentle tap on mount and each time `cueKey` changes, if the user allows haptics. */
export function useHapticCue(cueKey: string): void {
  const { haptics } = useDevice();
  const isFocused = useIsFocused();
  const isEnabled = useViewer().preferences.haptics && isFocused;
  useEffect(() => {
    if (isEnabled) haptics.playTap();
  }, [haptics, isEnabled, cueKey]);
}
