import { randomUUID } from 'node:crypto';
import type { Push } from '@steady/app/device/push/types';

/** As on a phone, the token is stable until it is unregistered. */
export function createFakePush(): Push {
  let token: string | null = null;
  return {
    getToken: () => Promise.resolve((token ??= `ExponentPushToken[${randomUUID()}]`)),
    unregister() {
      token = null;
      return Promise.resolve();
    },
  };
}
