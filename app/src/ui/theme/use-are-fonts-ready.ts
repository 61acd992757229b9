import { useFonts } from 'expo-font';
import { FONT_SOURCES } from './font-sources';

/** A phone does not redraw text when its font arrives. After a failure it uses the system's font. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
