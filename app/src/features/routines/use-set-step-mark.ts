import {
  buildStepMarkEdit,
  type PlannedStep,
  type StepMarkStatus,
} from '@steady/domain/routines/planned-step';
import { useSubject } from '../../data/subject/subject';
import { useDevice } from '../../device/device-context';
import { useTapLock } from '../../ui/use-tap-lock';

/** Writes a step's mark to the local store; a null `status` removes it. Sync follows on its own. */
export function useSetStepMark() {
  const { writeEdits } = useSubject();
  const { clock } = useDevice();
  const { lockTaps } = useTapLock();
  return async (step: PlannedStep, status: StepMarkStatus | null): Promise<void> => {
    await writeEdits([buildStepMarkEdit(step, status, clock.now())]);
    lockTaps();
  };
}
