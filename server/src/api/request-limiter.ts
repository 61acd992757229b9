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

/**
 * Limits each account's requests across all servers. A server counts in memory and charges the
 * shared counter once a block, so the limit costs no write per request and is exact to one block
 * for each server.
 */
export function createRequestLimiter(context: ServerContext) {
  const requestCounts = new Map<string, number>();
  let currentMinute = 0;

  return async function countRequest(accountId: string): Promise<void> {
    const minute = Math.floor(context.clock.now() / MINUTE_MS);
    if (minute !== currentMinute) requestCounts.clear();
    currentMinute = minute;

    if ((requestCounts.get(accountId) ?? 0) >= BLOCK_SIZE) {
      await consumeAttempt(context, BLOCK_LIMIT, accountId);
      requestCounts.set(accountId, (requestCounts.get(accountId) ?? 0) - BLOCK_SIZE);
    }
    requestCounts.set(accountId, (requestCounts.get(accountId) ?? 0) + 1);
  };
}
