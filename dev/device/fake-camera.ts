import type { CameraProps } from '@steady/app/device/camera/types';
import { useEffect } from 'react';

/** A camera whose permission is denied. Journeys cover capture, with Chromium's test camera. */
export function FakeCamera({ onStateChange }: CameraProps): null {
  useEffect(() => onStateChange({ status: 'denied' }), [onStateChange]);
  return null;
}
