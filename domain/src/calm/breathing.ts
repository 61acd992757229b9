import { SECOND_MS } from '../time/clock';

/** The seconds of each phase of one breath. */
export const BREATHING_PACES = {
  short: { inhale: 3, hold: 0, exhale: 4 },
  slow: { inhale: 4, hold: 0, exhale: 6 },
  withHold: { inhale: 4, hold: 4, exhale: 6 },
};
export type BreathingPace = keyof typeof BREATHING_PACES;

export interface BreathState {
  /** Counts from 1. */
  breathNumber: number;
  phase: 'inhale' | 'hold' | 'exhale';
  /** The time left in `phase`. */
  remainingMs: number;
  /** 0 with empty lungs, 1 with full lungs. */
  fullness: number;
}

export function getBreathDurationMs(pace: BreathingPace): number {
  const { inhale, hold, exhale } = BREATHING_PACES[pace];
  return (inhale + hold + exhale) * SECOND_MS;
}

export function getBreathState(pace: BreathingPace, elapsedMs: number): BreathState {
  const { inhale, hold, exhale } = BREATHING_PACES[pace];
  const breathDurationMs = getBreathDurationMs(pace);
  const breathNumber = Math.floor(elapsedMs / breathDurationMs) + 1;
  const offsetMs = elapsedMs % breathDurationMs;
  const inhaleEndMs = inhale * SECOND_MS;
  const holdEndMs = (inhale + hold) * SECOND_MS;

  if (offsetMs < inhaleEndMs) {
    const fullness = offsetMs / inhaleEndMs;
    return { breathNumber, phase: 'inhale', remainingMs: inhaleEndMs - offsetMs, fullness };
  }
  if (offsetMs < holdEndMs) {
    return { breathNumber, phase: 'hold', remainingMs: holdEndMs - offsetMs, fullness: 1 };
  }
  const remainingMs = breathDurationMs - offsetMs;
  const fullness = remainingMs / (exhale * SECOND_MS);
  return { breathNumber, phase: 'exhale', remainingMs, fullness };
}
