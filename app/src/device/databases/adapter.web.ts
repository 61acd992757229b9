import { openAsync } from '@op-engineering/op-sqlite';
import { toConnection } from './to-connection';
import type { Databases } from './types';

const LOCK_NAME = 'steady-databases';

// op-sqlite locates its worker with this. Expo resolves the URL only if it is first read while the
// entry script is still running.
void import.meta.url;

export const databases: Databases = {
  // A second tab's failed open can erase the files, so one tab holds this lock for its lifetime.
  acquireLock: (onBlocked) =>
    new Promise((resolve, reject) => {
      const holdLock = () => {
        resolve();
        return new Promise<never>(() => undefined);
      };
      navigator.locks
        .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
          if (lock) return holdLock();
          onBlocked();
          return navigator.locks.request(LOCK_NAME, holdLock);
        })
        .catch(reject);
    }),

  async open(name) {
    // Asks the browser not to evict unsent edits when the disk runs low.
    void navigator.storage.persist();
    return toConnection(await openAsync({ name: `${name}.sqlite` }));
  },
};
