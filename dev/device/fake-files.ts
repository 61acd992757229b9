import type { Files } from '@steady/app/device/files/types';

export function createFakeFiles() {
  return {} satisfies Files;
}
