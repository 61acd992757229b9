import type { DeviceClipboard } from './types';

export const clipboard: DeviceClipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
};
