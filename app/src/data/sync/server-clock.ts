import { MINUTE_MS, SECOND_MS, type Clock } from '@steady/domain/time/clock';
import type { LocalValue, LocalValues } from '../local-values/local-values';

/** The server's time at a recent response, and its offset from the device's clock. */
const calibrationValue: LocalValue<{ serverTime: number; offsetMs: number }> = {
  key: 'clockCalibration',
  defaultValue: { serverTime: 0, offsetMs: 0 },
};

export type ServerClock = ReturnType<typeof createServerClock>;

/** The device's clock, corrected by its last known offset to the server's. It stamps edits. */
export function createServerClock(deviceClock: Clock, localValues: LocalValues) {
  const getCorrectedTime = () =>
    Math.round(deviceClock.now() + localValues.get(calibrationValue).offsetMs);

  return {
    /** A clock that is set back offline cannot date an edit before the last calibration. */
    now: () => Math.max(getCorrectedTime(), localValues.get(calibrationValue).serverTime),

    /** `sentAt` is this clock's reading when the request that returned `serverTime` was sent. */
    async calibrate(serverTime: number, sentAt: number): Promise<void> {
      const previous = localValues.get(calibrationValue);
      const isConsistent =
        serverTime >= sentAt - SECOND_MS && serverTime <= getCorrectedTime() + SECOND_MS;
      if (isConsistent && serverTime - previous.serverTime < MINUTE_MS) return;
      const offsetMs = isConsistent ? previous.offsetMs : serverTime - deviceClock.now();
      await localValues.set(calibrationValue, { serverTime, offsetMs });
    },
  };
}
