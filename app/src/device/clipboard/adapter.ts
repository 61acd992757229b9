import type { DeviceClipboard } from './types';

export const clipboard: DeviceClipboard = {};
