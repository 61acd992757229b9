import type { Notifications } from '@steady/app/device/notifications/types';
import type { FakeDeviceOptions } from './options';

export function createFakeNotifications(_options: FakeDeviceOptions) {
  return {} satisfies Notifications;
}
