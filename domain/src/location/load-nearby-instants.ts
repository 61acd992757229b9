import { toInstantSortKey } from '../entities/define-entity';
import type { RecordReader } from '../records/reader';
import { MIN_POINT_INTERVAL_MS } from './recording-rules';

/** The instants of the stored points that could be too close in time to one of `candidates`. */
export async function loadNearbyInstants(
  reader: RecordReader,
  candidates: readonly { at: number }[],
): Promise<number[]> {
  if (candidates.length === 0) return [];
  const earliestInstant = Math.min(...candidates.map(({ at }) => at));
  const from = toInstantSortKey(earliestInstant - MIN_POINT_INTERVAL_MS);
  return (await reader.list('locationPoint', { from })).map(({ at }) => at);
}
