import { isRetryableError } from '@steady/domain/api/errors';
import { MINUTE_MS, SECOND_MS } from '@steady/domain/time/clock';
import { hashKey, useQuery, useQueryClient, type QueryFunction } from '@tanstack/react-query';
import { useEffect } from 'react';
import { NotSharedError, toRead, type Read } from './read';

/** Without the server a revocation cannot arrive, so what it sent may be shown only this long. */
const MAX_REMOTE_AGE_MS = MINUTE_MS;
const POLL_INTERVAL_MS = 45 * SECOND_MS;

type ScopedKey = readonly [source: 'local' | 'remote', ownerId: string | null, ...rest: unknown[]];

export interface RemoteOptions<Value> {
  /** False for a value that shows nothing about anyone. Signals alone then refresh it. */
  needsPolling?: (value: Value) => boolean;
}

/** Remote data is held in memory only, is kept during a brief outage, and is dropped after a minute. */
export function useScopedQuery<Value>(
  queryKey: ScopedKey,
  queryFn: QueryFunction<Value>,
  { needsPolling = () => true }: RemoteOptions<Value> = {},
): Read<Value> {
  const client = useQueryClient();
  const isPolled = (read: Read<Value> | undefined) =>
    queryKey[0] === 'remote' && (read?.status !== 'ready' || needsPolling(read.value));
  const query = useQuery({
    queryKey,
    // As data rather than an error, "not shared" stays on screen during a refetch.
    queryFn: async (context): Promise<Read<Value>> => {
      try {
        return { status: 'ready', value: await queryFn(context) };
      } catch (error) {
        if (error instanceof NotSharedError) return { status: 'notShared' };
        throw error;
      }
    },
    // After a failed refresh the value is unknown, so polling resumes.
    refetchInterval: ({ state }) =>
      isPolled(state.error ? undefined : state.data) && POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
  const receivedAt = isPolled(query.data) ? query.dataUpdatedAt : 0;
  const keyHash = hashKey(queryKey);

  useEffect(() => {
    if (receivedAt === 0) return;
    const dropData = () =>
      void client.resetQueries({ predicate: ({ queryHash }) => queryHash === keyHash });
    const timer = setTimeout(dropData, receivedAt + MAX_REMOTE_AGE_MS - Date.now());
    return () => clearTimeout(timer);
  }, [client, keyHash, receivedAt]);

  if (query.data && isRetryableError(query.error)) return query.data;
  const read = toRead(query);
  return read.status === 'ready' ? read.value : read;
}
