import {
  isSameCursor,
  PAGE_VERSION_SPAN,
  type SyncCursor,
  type SyncOutput,
} from '@steady/domain/api/records';

/**
 * Returns the function that fetches the page after a given one. It also requests the page after
 * that, from the cursor that a full page will end on. After one wrong prediction it makes no more.
 */
export function createPagePrefetcher(fetchPage: (cursor: SyncCursor) => Promise<SyncOutput>) {
  let prefetch: { cursor: SyncCursor; page: Promise<SyncOutput> } | null = null;

  return function fetchNextPage({ cursor, latestVersion }: SyncOutput): Promise<SyncOutput> {
    if (prefetch && !isSameCursor(prefetch.cursor, cursor)) return fetchPage(cursor);
    const nextPage = prefetch?.page ?? fetchPage(cursor);

    const predictedCursor = { ...cursor, version: cursor.version + PAGE_VERSION_SPAN };
    prefetch =
      predictedCursor.version < latestVersion
        ? { cursor: predictedCursor, page: fetchPage(predictedCursor) }
        : null;
    // Nothing else awaits the page of a wrong prediction.
    prefetch?.page.catch(() => undefined);
    return nextPage;
  };
}
