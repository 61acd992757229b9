import { ApiError, getErrorCode } from '@steady/domain/api/errors';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { consumeAttempt } from '../accounts/rate-limit';
import type { ServerContext } from '../context';

export const MAX_REQUESTS_PER_MINUTE = 3000;
const BLOCK_SIZE = 100;
const BLOCK_LIMIT = {
  name: 'requestBlocks',
  maxAttempts: MAX_REQUESTS_PER_MINUTE / BLOCK_SIZE - 1,
  windowMs: MINUTE_MS,
};

/** Throws `rateLimited` once `subject`, an account id or a client address, is past its limit. */
export type CountRequest = (subject: string) => Promise<void>;

interface Allowance {
  remainingCount: number;
  /** Concurrent requests share one reservation, so a burst is not charged a block each. */
  reservation: Promise<void> | null;
  /** Later requests in this minute are refused without a query. */
  isExhausted: boolean;
}

/**
 * Limits each subject's requests in each clock minute across all servers. A server counts in
 * memory and charges the shared counter once a block, so the limit costs no write per request and
 * is exact to one block for each server.
 */
export function createRequestLimiter(context: ServerContext): CountRequest {
  const allowances = new Map<string, Allowance>();
  let currentMinute = 0;

  function getAllowance(subject: string): Allowance {
    const minute = Math.floor(context.clock.now() / MINUTE_MS);
    if (minute !== currentMinute) allowances.clear();
    currentMinute = minute;
    const allowance = allowances.get(subject) ?? {
      remainingCount: BLOCK_SIZE,
      reservation: null,
      isExhausted: false,
    };
    allowances.set(subject, allowance);
    return allowance;
  }

  async function reserveBlock(subject: string, allowance: Allowance): Promise<void> {
    try {
      await consumeAttempt(context, BLOCK_LIMIT, `${subject} ${currentMinute}`);
      allowance.remainingCount += BLOCK_SIZE;
    } catch (error) {
      if (getErrorCode(error) !== 'rateLimited') throw error;
      allowance.isExhausted = true;
    } finally {
      allowance.reservation = null;
    }
  }

  return async function countRequest(subject) {
    const allowance = getAllowance(subject);
    while (allowance.remainingCount === 0) {
      if (allowance.isExhausted) {
        throw new ApiError('rateLimited', `Limit is ${MAX_REQUESTS_PER_MINUTE} requests a minute`);
      }
      await (allowance.reservation ??= reserveBlock(subject, allowance));
    }
    allowance.remainingCount -= 1;
  };
}
