import { toInstantSortKey } from '@steady/domain/entities/define-entity';
import type { SyncRecord } from '@steady/domain/records/record';
import { SECOND_MS } from '@steady/domain/time/clock';
import type { Queries } from '../store/store';
import type { WriteOrigin } from './record-write';
import { recordsTable, type RecordRow } from './tables';

/** Above the error of a device's clock offset, which one request's timeout bounds. */
const FUTURE_STAMP_TOLERANCE_MS = 10 * SECOND_MS;

/** Maps each stamp of `changes` that is too far in the future to a new one. Their order is kept. */
export async function assignNewStamps(
  queries: Queries,
  { ownerId, now }: WriteOrigin,
  changes: SyncRecord[],
  stored: RecordRow[],
): Promise<Map<number, number>> {
  const getStampAfter = (records: SyncRecord[]) =>
    Math.max(now, ...records.map(({ updatedAt }) => updatedAt + 1));
  const maxStamp = getStampAfter(stored) + FUTURE_STAMP_TOLERANCE_MS;
  const futureStamps = [...new Set(changes.map(({ updatedAt }) => updatedAt))]
    .filter((stamp) => stamp > maxStamp)
    .sort((first, second) => first - second);
  if (futureStamps.length === 0) return new Map();

  // A tolerated stamp can be after `now` too. A new stamp before it would reorder the revisions.
  const toleratedChanges = changes.filter(({ updatedAt }) => updatedAt <= maxStamp);
  const toleratedRows = await queries.find(
    recordsTable,
    { ownerId, sortKey: { gte: toInstantSortKey(now) }, updatedAt: { gte: now } },
    { orderBy: 'updatedAt', order: 'desc', limit: 1 },
  );
  const firstStamp = getStampAfter([...stored, ...toleratedChanges, ...toleratedRows]);
  return new Map(
    futureStamps
      .map((stamp, index) => [stamp, firstStamp + index] as const)
      // Otherwise a new stamp just over `maxStamp` would be replaced again in every request.
      .filter(([stamp, newStamp]) => newStamp < stamp),
  );
}
