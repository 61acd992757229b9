export interface ScreenWakeLock {
  /** Keeps the screen on, where the device allows it. Returns the release function. */
  acquireLock: () => () => void;
}
