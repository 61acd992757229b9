import { SECOND_MS } from '@steady/domain/time/clock';

const MAX_DELAY_MS = 30 * SECOND_MS;

/** Doubles from one second. The jitter spreads out devices that lost the server together. */
export function computeRetryDelay(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
