import type { PlannedStep } from '@steady/domain/routines/planned-step';
import { extendTimer, readTimer, resumeOrStartTimer } from '@steady/domain/routines/step-timer';
import { SECOND_MS } from '@steady/domain/time/clock';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useNow } from '../../data/subject/use-now';
import { useDevice } from '../../device/device-context';
import { useTheme } from '../../ui/theme/theme';
import { useStepTimers } from './use-step-timers';

/** Starts or resumes the timer of the step on screen. */
export function useStepTimer(step: PlannedStep) {
  const { clock } = useDevice();
  const { reduceMotion } = useTheme();
  const { findTimer, saveTimer } = useStepTimers();
  const now = useNow(SECOND_MS);
  const saved = findTimer(step.routineId);

  const startTimer = useEffectEvent(() => saveTimer(resumeOrStartTimer(step, saved, clock.now())));
  useLayoutEffect(() => startTimer(), [step.id]);

  const timer = saved?.stepId === step.stepId ? saved : resumeOrStartTimer(step, undefined, now);
  return {
    ...readTimer(timer, now, { inWholeMinutes: reduceMotion }),
    addTime: () => saveTimer(extendTimer(timer, clock.now())),
  };
}
