import type { PictureName } from './picture-names';

/** The bundled pictures in which most pixels are about as dark as the dark theme's surfaces. */
export const DARK_PICTURE_NAMES: ReadonlySet<string> = new Set<PictureName>([
  'bed',
  'busts-in-silhouette',
  'electric-plug',
  'grapes',
  'horse-face',
  'musical-notes',
  'paw-prints',
  'speaking-head',
  'sunglasses',
]);
