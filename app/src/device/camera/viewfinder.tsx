import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import type { CameraProps, CapturedPhoto } from './types';

export function Viewfinder({ onStateChange }: CameraProps) {
  const view = useRef<CameraView>(null);
  const [isGranted, setIsGranted] = useState(false);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsGranted(true) : onStateChange({ status: 'denied' })),
      () => onStateChange({ status: 'unavailable' }),
    );
  }, [onStateChange]);

  async function takePhoto({ hasSound }: { hasSound: boolean }): Promise<CapturedPhoto> {
    if (!view.current) throw new Error('CameraView is not mounted');
    return view.current.takePictureAsync({ shutterSound: hasSound });
  }

  if (!isGranted) return null;
  return (
    <CameraView
      ref={view}
      facing="back"
      // The default flashes the preview at each capture.
      animateShutter={false}
      style={{ flex: 1 }}
      onCameraReady={() => onStateChange({ status: 'ready', takePhoto })}
      onMountError={() => onStateChange({ status: 'unavailable' })}
    />
  );
}
