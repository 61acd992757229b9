import {
  finishCountdown,
  getElapsedMs,
  isCountdownExpired,
  startCountdown,
  togglePause,
  type Countdown,
} from '@steady/domain/calm/countdown';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { useNow } from '../../data/subject/use-now';
import { useDevice } from '../../device/device-context';
import { useWakeLock } from '../../ui/use-wake-lock';

const TICK_INTERVAL_MS = 200;

export interface StoredSession {
  /** The id of its `calmSession` record, so saving it twice makes one record. */
  id: string;
  startedAt: number;
  countdown: Countdown;
}

export type TimedSession = NonNullable<ReturnType<typeof useTimedSession>['session']>;

/** Runs a countdown on the clock. The caller owns `stored`, and so decides how long it persists. */
export function useTimedSession(
  stored: StoredSession | null,
  setStored: (session: StoredSession) => void,
) {
  const { clock, system } = useDevice();
  const now = useNow(stored && !stored.countdown.isPaused ? TICK_INTERVAL_MS : MINUTE_MS);

  function startSession(durationMs: number): void {
    const startedAt = clock.now();
    const countdown = startCountdown(durationMs, startedAt);
    setStored({ id: system.createId(), startedAt, countdown });
  }

  function buildSession({ id, startedAt, countdown }: StoredSession) {
    const elapsedMs = getElapsedMs(countdown, now);
    const updateCountdown = (update: typeof togglePause) =>
      setStored({ id, startedAt, countdown: update(countdown, clock.now()) });
    return {
      id,
      startedAt,
      elapsedMs,
      durationMs: countdown.durationMs,
      isPaused: countdown.isPaused,
      isFinished: elapsedMs >= countdown.durationMs,
      togglePause: () => updateCountdown(togglePause),
      finishEarly: () => updateCountdown(finishCountdown),
    };
  }

  const session =
    stored && !isCountdownExpired(stored.countdown, now) ? buildSession(stored) : null;
  useWakeLock(session !== null && !session.isFinished);
  return { session, startSession };
}
