import { getLatestValue } from '@steady/domain/schedule/timeline';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { getLocalDate } from '@steady/domain/time/zone';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useDevice } from '../../device/device-context';
import { useZones } from './subject-provider';

/** Returns a function that subscribes to each multiple of `intervalMs`, and to the app resuming. */
function useSubscribeToTicks(intervalMs: number) {
  const { clock, system } = useDevice();
  return useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const scheduleTick = () => {
        clearTimeout(timer);
        timer = setTimeout(handleTick, intervalMs - (clock.now() % intervalMs) + 1);
      };
      const handleTick = () => {
        onTick();
        scheduleTick();
      };
      scheduleTick();
      const unsubscribe = system.onResume(handleTick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, system, intervalMs],
  );
}

/** The clock's reading, renewed every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock } = useDevice();
  const [now, setNow] = useState(clock.now);
  const subscribeToTicks = useSubscribeToTicks(intervalMs);
  useEffect(() => subscribeToTicks(() => setNow(clock.now())), [clock, subscribeToTicks]);
  return now;
}

/** The subject's zone and date. It renders once a day, where `useSubjectTime` does every minute. */
export function useSubjectDay(): { zone: string; today: string } {
  const { clock } = useDevice();
  const zone = getLatestValue(useZones());
  const today = useSyncExternalStore(useSubscribeToTicks(MINUTE_MS), () =>
    getLocalDate(clock.now(), zone),
  );
  return { zone, today };
}

/** The current minute, with the subject's zone and date. Stamp a write with `clock.now()` instead. */
export function useSubjectTime(): { now: number; zone: string; today: string } {
  const now = useNow();
  const zone = getLatestValue(useZones());
  return useMemo(() => ({ now, zone, today: getLocalDate(now, zone) }), [now, zone]);
}
