import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { HOUR_MS, MINUTE_MS } from '../time/clock';

export const PIN_LENGTH = 4;
const FAILURES_BEFORE_LOCKOUT = 5;
const MAX_LOCKOUT_MS = HOUR_MS;

export interface StoredPin {
  salt: string;
  hash: string;
  failureCount: number;
  lastFailureAt: number;
}

/** No hash makes four digits slow to guess. The lockout and the encrypted database protect them. */
function hashPin(pin: string, salt: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${salt}:${pin}`)));
}

export function createStoredPin(pin: string, salt: string): StoredPin {
  return { salt, hash: hashPin(pin, salt), failureCount: 0, lastFailureAt: 0 };
}

function getLockoutDuration(failureCount: number): number {
  if (failureCount < FAILURES_BEFORE_LOCKOUT) return 0;
  return Math.min(MINUTE_MS * 2 ** (failureCount - FAILURES_BEFORE_LOCKOUT), MAX_LOCKOUT_MS);
}

interface PinAttempt {
  isCorrect: boolean;
  /** How long until the next attempt is accepted. */
  waitMs: number;
  nextStored: StoredPin;
}

/** During a lockout even the correct PIN is refused, and the attempt is not counted. */
export function attemptPin(stored: StoredPin, pin: string, now: number): PinAttempt {
  // A clock that was set back must not lengthen the lockout.
  const lastFailureAt = Math.min(stored.lastFailureAt, now);
  const waitMs = lastFailureAt + getLockoutDuration(stored.failureCount) - now;
  if (waitMs > 0) return { isCorrect: false, waitMs, nextStored: { ...stored, lastFailureAt } };

  const isCorrect = hashPin(pin, stored.salt) === stored.hash;
  const failureCount = isCorrect ? 0 : stored.failureCount + 1;
  return {
    isCorrect,
    waitMs: getLockoutDuration(failureCount),
    nextStored: { ...stored, failureCount, lastFailureAt: isCorrect ? 0 : now },
  };
}
