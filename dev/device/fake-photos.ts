import type { Photos } from '@steady/app/device/photos/types';

export function createFakePhotos() {
  return {} satisfies Photos;
}
