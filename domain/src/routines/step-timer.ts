import { HOUR_MS, MINUTE_MS } from '../time/clock';
import type { PlannedStep } from './planned-step';

export const EXTRA_TIME_MIN = 5;
const CHANGE_NOTICE_MS = 2 * MINUTE_MS;
/** How long after its timer ends an unfinished run is still offered to continue. */
const RESUME_WINDOW_MS = 12 * HOUR_MS;

/** It holds instants and no tick count, so it runs on while the screen is locked or the app closed. */
export interface StepTimer extends Pick<PlannedStep, 'routineId' | 'date' | 'stepId'> {
  startedAt: number;
  endsAt: number;
}

export function isResumable(timer: StepTimer, now: number): boolean {
  return now <= timer.endsAt + RESUME_WINDOW_MS;
}

/** `saved` if it belongs to `plannedStep` and is still meaningful; otherwise a new timer. */
export function resumeOrStartTimer(
  { routineId, date, stepId, step, dueAt }: PlannedStep,
  saved: StepTimer | undefined,
  now: number,
): StepTimer {
  if (saved?.stepId === stepId && saved.date === date && isResumable(saved, now)) {
    // A timer that ran out before the step was due was started by looking ahead at the step.
    const wasPreview = dueAt !== null && saved.endsAt < Math.min(dueAt, now);
    if (!wasPreview) return saved;
  }
  return { routineId, date, stepId, startedAt: now, endsAt: now + step.durationMin * MINUTE_MS };
}

/** A timer that has ended starts again, so the extra time has never already elapsed. */
export function extendTimer(timer: StepTimer, now: number): StepTimer {
  const extraMs = EXTRA_TIME_MIN * MINUTE_MS;
  return now < timer.endsAt
    ? { ...timer, endsAt: timer.endsAt + extraMs }
    : { ...timer, startedAt: now, endsAt: now + extraMs };
}

export interface TimerReading {
  /** `ending` is the last two minutes, or the last quarter of a short timer. */
  phase: 'running' | 'ending' | 'ended';
  /** Rounded up. */
  remainingMin: number;
  remainingFraction: number;
}

/** With `inWholeMinutes`, for reduced motion, the fraction changes once a minute. */
export function readTimer(
  { startedAt, endsAt }: StepTimer,
  now: number,
  { inWholeMinutes = false } = {},
): TimerReading {
  const totalMs = endsAt - startedAt;
  const remainingMs = Math.min(Math.max(endsAt - now, 0), totalMs);
  const remainingMin = Math.ceil(remainingMs / MINUTE_MS);
  const remainingFraction = (inWholeMinutes ? remainingMin * MINUTE_MS : remainingMs) / totalMs;
  if (remainingMs === 0) return { phase: 'ended', remainingMin, remainingFraction };
  const isEnding = remainingMs <= Math.min(CHANGE_NOTICE_MS, totalMs / 4);
  return { phase: isEnding ? 'ending' : 'running', remainingMin, remainingFraction };
}

/** The unmarked step that is due within two minutes, if its routine gives notice of a change. */
export function findUpcomingStep(steps: PlannedStep[], now: number): PlannedStep | undefined {
  return steps
    .filter(({ routine, mark, isResting }) => routine?.changeNotice && !mark && !isResting)
    .find(({ dueAt }) => dueAt !== null && dueAt > now && dueAt - now <= CHANGE_NOTICE_MS);
}
