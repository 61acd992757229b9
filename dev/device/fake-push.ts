import type { Push } from '@steady/app/device/push/types';

export function createFakePush() {
  return {} satisfies Push;
}
