import { getLatestValue } from '@steady/domain/schedule/timeline';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { getLocalDate } from '@steady/domain/time/zone';
import { useEffect, useMemo, useState } from 'react';
import { useDevice } from '../../device/device-context';
import { useZones } from './subject-provider';

/** The clock's reading, renewed at each multiple of `intervalMs` and when the app resumes. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock, system } = useDevice();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleTick = () => {
      clearTimeout(timer);
      timer = setTimeout(handleTick, intervalMs - (clock.now() % intervalMs) + 1);
    };
    const handleTick = () => {
      setNow(clock.now());
      scheduleTick();
    };
    scheduleTick();
    const unsubscribe = system.onResume(handleTick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, system, intervalMs]);

  return now;
}

/** The current minute, with the subject's zone and date. Stamp a write with `clock.now()` instead. */
export function useSubjectTime(): { now: number; zone: string; today: string } {
  const now = useNow();
  const zone = getLatestValue(useZones());
  return useMemo(() => ({ now, zone, today: getLocalDate(now, zone) }), [now, zone]);
}
