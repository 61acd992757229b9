import { PAGE_VERSION_SPAN, type SyncOutput } from '@steady/domain/api/records';
import { toInstantSortKey } from '@steady/domain/entities/define-entity';
import {
  RECORD_GROUP_FIELDS,
  RECORD_TUPLE_FIELDS,
  type RecordGroup,
} from '@steady/domain/records/record-group';
import { DAY_MS } from '@steady/domain/time/clock';
import type { Filter, Queries } from '../store/store';
import { recordsTable, type PersonRow, type RecordRow } from './tables';

const MIN_PAGE_RECORD_COUNT = PAGE_VERSION_SPAN / 2;
const RECENT_WINDOW_MS = 4 * DAY_MS;
const MAX_RECENT_RECORD_COUNT = 5000;

/** The records after `afterVersion`, up to the owner's version as the caller read it. */
export async function pullPage(
  queries: Queries,
  { id: ownerId, version: latestVersion, checkpoint }: PersonRow,
  afterVersion: number,
  now: number,
): Promise<Pick<SyncOutput, 'recordGroups' | 'cursor'>> {
  const recordGroups: RecordGroup[] = [];
  let recordCount = 0;

  async function addRecords(filter: Filter<RecordRow>, limit?: number): Promise<void> {
    const options = { groupColumns: RECORD_GROUP_FIELDS, tupleColumns: RECORD_TUPLE_FIELDS, limit };
    const found = await queries.findGroups(recordsTable, { ownerId, ...filter }, options);
    for (const { rowCount, ...group } of found) {
      recordGroups.push(group);
      recordCount += rowCount;
    }
  }

  let version = Math.min(afterVersion, latestVersion);
  // A span of versions bounds each query's work under any plan, which ORDER BY with LIMIT does not.
  // Edits and purges leave gaps, so a page can take several spans.
  while (version < latestVersion && recordCount < MIN_PAGE_RECORD_COUNT) {
    const span = { gt: version, lte: Math.min(version + PAGE_VERSION_SPAN, latestVersion) };
    await addRecords({ version: span });
    version = span.lte;
  }

  if (afterVersion === 0 && version < latestVersion) {
    // The first page also carries what Today needs, so it is right before the history arrives.
    const sortKey = { gte: toInstantSortKey(now - RECENT_WINDOW_MS) };
    await addRecords({ sortKey, version: { gt: version } }, MAX_RECENT_RECORD_COUNT);
  }
  return { recordGroups, cursor: { version, checkpoint } };
}
