import { SECOND_MS, type Clock } from '@steady/domain/time/clock';
import type { LocalValue, LocalValues } from '../local-values/local-values';

const clockOffset: LocalValue<number> = { key: 'clockOffsetMs', defaultValue: 0 };

export type ServerClock = ReturnType<typeof createServerClock>;

/** The device's clock, corrected by its last known offset to the server's. It stamps edits. */
export function createServerClock(deviceClock: Clock, localValues: LocalValues) {
  const now = () => Math.round(deviceClock.now() + localValues.get(clockOffset));
  return {
    now,

    /** `sentAt` is this clock's reading when the request that returned `serverTime` was sent. */
    async calibrate(serverTime: number, sentAt: number): Promise<void> {
      const isConsistent = serverTime >= sentAt - SECOND_MS && serverTime <= now() + SECOND_MS;
      if (!isConsistent) await localValues.set(clockOffset, serverTime - deviceClock.now());
    },
  };
}
