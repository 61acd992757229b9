import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useEffect, useRef, useState } from 'react';
import { JPEG_QUALITY } from '../photos/encoding';
import type { CameraProps, TakePhoto } from './types';

export function Viewfinder({ onStateChange }: CameraProps) {
  const view = useRef<CameraView>(null);
  const [isGranted, setIsGranted] = useState(false);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsGranted(true) : onStateChange({ status: 'denied' })),
      () => onStateChange({ status: 'unavailable' }),
    );
  }, [onStateChange]);

  const takePhoto: TakePhoto = async ({ hasSound }) => {
    if (!view.current) throw new Error('CameraView is not mounted');
    const { uri } = await view.current.takePictureAsync({
      imageType: 'jpg',
      quality: JPEG_QUALITY,
      shutterSound: hasSound,
    });
    // A browser returns a data URI. A phone writes an unencrypted file to its cache directory.
    if (uri.startsWith('data:')) return uri;
    const file = new File(uri);
    try {
      return `data:image/jpeg;base64,${await file.base64()}`;
    } finally {
      file.delete();
    }
  };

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
