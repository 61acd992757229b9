import { HOUR_MS, SECOND_MS } from '../time/clock';

/** Holds clock readings, never a tick count, so a locked screen or a closed app loses no time. */
export interface Countdown {
  durationMs: number;
  /** The elapsed time at the instant `changedAt`. */
  elapsedMs: number;
  changedAt: number;
  isPaused: boolean;
}

/** "How do you feel now?" says nothing about an activity that ended longer ago than this. */
const EXPIRY_MS = HOUR_MS;

export function startCountdown(durationMs: number, now: number): Countdown {
  return { durationMs, elapsedMs: 0, changedAt: now, isPaused: false };
}

export function getElapsedMs(countdown: Countdown, now: number): number {
  const runningMs = countdown.isPaused ? 0 : Math.max(now - countdown.changedAt, 0);
  return Math.min(countdown.elapsedMs + runningMs, countdown.durationMs);
}

export function togglePause(countdown: Countdown, now: number): Countdown {
  const elapsedMs = getElapsedMs(countdown, now);
  return { ...countdown, elapsedMs, changedAt: now, isPaused: !countdown.isPaused };
}

/** Shortens `countdown` to the time that has elapsed. */
export function finishCountdown(countdown: Countdown, now: number): Countdown {
  const elapsedMs = getElapsedMs(countdown, now);
  return { durationMs: elapsedMs, elapsedMs, changedAt: now, isPaused: false };
}

export function isCountdownExpired(countdown: Countdown, now: number): boolean {
  const { changedAt, durationMs, elapsedMs } = countdown;
  return now > changedAt + durationMs - elapsedMs + EXPIRY_MS;
}

/** `m:ss`, rounded up, so 0:00 is shown only at the end. */
export function formatRemainingTime(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
