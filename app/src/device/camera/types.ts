/** Resolves to a JPEG data URI at the camera's full size. No file is left behind. */
export type TakePhoto = (options: { hasSound: boolean }) => Promise<string>;

export type CameraState =
  { status: 'starting' | 'denied' | 'unavailable' } | { status: 'ready'; takePhoto: TakePhoto };

/** A viewfinder that fills its parent. It asks for permission when it mounts, and may suspend. */
export interface CameraProps {
  /** Must keep its identity between renders. */
  onStateChange: (state: CameraState) => void;
}
