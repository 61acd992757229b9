export interface CapturedPhoto {
  /** A cache file or data URL, which may not outlive the session. */
  uri: string;
  width: number;
  height: number;
}

export type CameraState =
  | { status: 'starting' | 'denied' | 'unavailable' }
  | { status: 'ready'; takePhoto: (options: { hasSound: boolean }) => Promise<CapturedPhoto> };

/** A viewfinder that fills its parent. It asks for permission when it mounts, and may suspend. */
export interface CameraProps {
  /** Must keep its identity between renders. */
  onStateChange: (state: CameraState) => void;
}
