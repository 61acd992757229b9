import { Camera, CameraView, type CameraPictureOptions } from 'expo-camera';
import { File } from 'expo-file-system';
import { useEffect, useRef, useState } from 'react';
import { JPEG_QUALITY } from '../photos/encoding';
import type { CameraProps, TakePhoto } from './types';

const FRAME_RETRY_DELAY_MS = 100;
const MAX_FRAME_RETRY_COUNT = 100;

/** In a browser, expo-camera reports that it is ready before the stream has its first frame. */
async function captureFrame(view: CameraView, options: CameraPictureOptions) {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await view.takePictureAsync(options);
    } catch (error) {
      const isWaitingForFrame = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
      if (!isWaitingForFrame || retryCount === MAX_FRAME_RETRY_COUNT) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, FRAME_RETRY_DELAY_MS));
  }
}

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
    const { uri } = await captureFrame(view.current, {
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
