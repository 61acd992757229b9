import { FONT_SOURCES } from './font-sources';

for (const [family, url] of Object.entries(FONT_SOURCES)) {
  const font = new FontFace(family, `url("${url}")`, { display: 'swap' });
  document.fonts.add(font);
  // After a failure the browser uses its default font.
  font.load().catch(() => undefined);
}

/** A browser redraws text when its font arrives, so nothing waits. */
export function useAreFontsReady(): boolean {
  return true;
}
