export interface Haptics {
  /** One gentle tap. Many devices cannot play it, so it is never the only cue. */
  playTap: () => void;
}
