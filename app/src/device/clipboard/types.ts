export type DeviceClipboard = object;
