import type { DeviceLocation } from './types';

export const location: DeviceLocation = {};
