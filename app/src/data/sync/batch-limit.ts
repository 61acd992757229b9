import { MAX_CHANGES_PER_REQUEST } from '@steady/domain/api/records';

export type BatchLimit = ReturnType<typeof createBatchLimit>;

/**
 * How many changes the next request may carry. A batch that is too large for a slow connection or
 * a proxy would otherwise fail on every retry.
 */
export function createBatchLimit() {
  let limit = MAX_CHANGES_PER_REQUEST;
  return {
    get: () => limit,
    recordSuccess(): void {
      limit = Math.min(limit * 2, MAX_CHANGES_PER_REQUEST);
    },
    recordFailure(batchSize: number): void {
      limit = Math.ceil(batchSize / 2);
    },
  };
}
