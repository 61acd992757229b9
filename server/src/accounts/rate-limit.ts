import { ApiError } from '@steady/domain/api/errors';
import type { ServerContext } from '../context';
import { computeKeyedHash } from './keyed-hash';
import { rateLimitsTable } from './tables';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMs: number;
}

/**
 * Counts an attempt by `subject` (an account id, email or address) across all servers, and throws
 * `rateLimited` past the limit. It commits on its own, so call it outside any transaction.
 */
export async function consumeAttempt(
  { store, clock, tokenSecret }: ServerContext,
  { name, maxAttempts, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const key = computeKeyedHash(tokenSecret, name, subject);
  await store.transaction([key], async (transaction) => {
    const now = clock.now();
    const [current] = await transaction.find(rateLimitsTable, { key, expiresAt: { gt: now } });
    const { attemptCount, expiresAt } = current ?? { attemptCount: 0, expiresAt: now + windowMs };
    if (attemptCount >= maxAttempts) {
      throw new ApiError('rateLimited', `${name} allows ${maxAttempts} attempts in ${windowMs} ms`);
    }
    await transaction.put(rateLimitsTable, [{ key, attemptCount: attemptCount + 1, expiresAt }]);
  });
}

/** Refunds one attempt, for a limit that counts only failures. */
export async function refundAttempt(
  { store, tokenSecret }: ServerContext,
  { name }: RateLimit,
  subject: string,
): Promise<void> {
  const key = computeKeyedHash(tokenSecret, name, subject);
  await store.transaction([key], async (transaction) => {
    const [current] = await transaction.find(rateLimitsTable, { key, attemptCount: { gt: 0 } });
    if (current)
      await transaction.update(
        rateLimitsTable,
        { key },
        { attemptCount: current.attemptCount - 1 },
      );
  });
}
