import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's native stack moves the focus itself; only the web version has work to do. */
export function useScreenFocus(): RefObject<View | null> {
  return useRef<View>(null);
}
