import type { SyncOutput } from '@steady/domain/api/records';
import { toInstantSortKey } from '@steady/domain/entities/define-entity';
import { DAY_MS } from '@steady/domain/time/clock';
import type { Queries } from '../store/store';
import { recordsTable, toSyncRecord, type PersonRow } from './tables';

const PAGE_SIZE = 2000;
const RECENT_WINDOW_MS = 4 * DAY_MS;

/** The records after `afterVersion`, up to the owner's version as the caller read it. */
export async function pullPage(
  queries: Queries,
  { id: ownerId, version: latestVersion, checkpoint }: PersonRow,
  afterVersion: number,
  now: number,
): Promise<Pick<SyncOutput, 'records' | 'cursor'>> {
  if (afterVersion >= latestVersion) {
    return { records: [], cursor: { version: latestVersion, checkpoint } };
  }
  const rows = await queries.find(
    recordsTable,
    { ownerId, version: { gt: afterVersion, lte: latestVersion } },
    { orderBy: 'version', limit: PAGE_SIZE },
  );
  const version = rows[PAGE_SIZE - 1]?.version ?? latestVersion;

  if (afterVersion === 0 && version < latestVersion) {
    // The first page also carries what Today needs, so it is right before the history arrives.
    const sortKey = { gte: toInstantSortKey(now - RECENT_WINDOW_MS) };
    rows.push(
      ...(await queries.find(recordsTable, { ownerId, sortKey, version: { gt: version } })),
    );
  }
  return { records: rows.map(toSyncRecord), cursor: { version, checkpoint } };
}
