import { isResumable, type StepTimer } from '@steady/domain/routines/step-timer';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { useSubject } from '../../data/subject/subject';
import { useDevice } from '../../device/device-context';

const NO_TIMERS: StepTimer[] = [];

/** The timer of each routine that is being followed on this device. They survive closing the app. */
export function useStepTimers() {
  const { ownerId } = useSubject();
  const { clock } = useDevice();
  const [timers, setTimers] = useLocalValue({
    key: `stepTimers.${ownerId}`,
    defaultValue: NO_TIMERS,
  });
  const listOtherTimers = (routineId: string) =>
    timers.filter((timer) => timer.routineId !== routineId && isResumable(timer, clock.now()));

  return {
    timers,
    findTimer: (routineId: string) => timers.find((timer) => timer.routineId === routineId),
    saveTimer: (timer: StepTimer) => setTimers([...listOtherTimers(timer.routineId), timer]),
    removeTimer: (routineId: string) => setTimers(listOtherTimers(routineId)),
  };
}
