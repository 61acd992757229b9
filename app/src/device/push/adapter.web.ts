import type { Push } from './types';

/** Expo's push service does not reach browsers. With the page closed, email does. */
export const push: Push = {
  getToken: () => Promise.resolve(null),
  unregister: () => Promise.resolve(),
};
