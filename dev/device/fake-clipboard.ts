import type { DeviceClipboard } from '@steady/app/device/clipboard/types';

export function createFakeClipboard() {
  return {} satisfies DeviceClipboard;
}
