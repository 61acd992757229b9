import { yieldToEventLoop } from '@steady/domain/time/yield-to-event-loop';
import { QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import type { Workspace } from '../session/workspace';

// Keys are ['local', ownerId, …] for SQLite and ['remote', ownerId or null, …] for the server.

/** The entities that each local query has read, so a write refreshes only the queries it affects. */
const entitiesByQuery = new WeakMap<QueryKey, Set<string>>();

export function trackEntityRead(queryKey: QueryKey, entity: string): void {
  entitiesByQuery.set(queryKey, (entitiesByQuery.get(queryKey) ?? new Set<string>()).add(entity));
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // By default TanStack Query pauses offline, even for a local read. With no `gcTime`,
      // a screen never opens on an outdated result, and a linked person's data is not retained.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

/** The one subscriber that refreshes screens when data changes. Returns the stop function. */
export function refreshQueriesOnChange(client: QueryClient, workspace: Workspace): () => void {
  function refreshQueries(filters: QueryFilters): void {
    // A first load that is in flight would otherwise finish with the old data and count as fresh.
    void client.cancelQueries(filters).then(() => client.invalidateQueries(filters));
  }

  /** Pages of history arrive faster than a screen reads, so cancelling would starve it. */
  function refreshAfterCurrentRead(filters: QueryFilters): void {
    for (const { queryKey, promise } of client.getQueryCache().findAll(filters)) {
      void Promise.allSettled([promise ?? Promise.resolve()])
        .then(yieldToEventLoop)
        .then(() => client.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false }));
    }
  }

  const unsubscribers = [
    workspace.records.subscribe(({ ownerId, entities }) => {
      refreshQueries({ queryKey: ['outbox'] });
      const isPullingHistory = workspace.sync.pullProgress.get() !== null;
      const refreshLocalQueries = isPullingHistory ? refreshAfterCurrentRead : refreshQueries;
      refreshLocalQueries({
        queryKey: ['local', ownerId],
        predicate: ({ queryKey }) =>
          [...entities].some((entity) => entitiesByQuery.get(queryKey)?.has(entity)),
      });
    }),
    workspace.records.unreadable.subscribe(() => refreshQueries({ queryKey: ['outbox'] })),
    workspace.commands.subscribe(() => refreshQueries({ queryKey: ['commands'] })),
    workspace.sync.onRunEnd(() => refreshQueries({ queryKey: ['outbox'] })),
    workspace.signals.subscribe((signal) =>
      refreshQueries({
        queryKey: signal.topic === 'records' ? ['remote', signal.ownerId] : ['remote'],
      }),
    ),
  ];
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
