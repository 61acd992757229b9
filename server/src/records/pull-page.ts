import { PAGE_VERSION_SPAN, type RecordPage } from '@steady/domain/api/records';
import type { SignalPage } from '@steady/domain/api/socket';
import { toInstantSortKey } from '@steady/domain/entities/define-entity';
import {
  RECORD_GROUP_FIELDS,
  RECORD_TUPLE_FIELDS,
  type RecordGroup,
} from '@steady/domain/records/record-group';
import { DAY_MS } from '@steady/domain/time/clock';
import type { Filter, Queries, WriteBatch } from '../store/store';
import { recordsTable, type PersonRow, type RecordRow } from './tables';

/** Keeps the first of several pages short, because Today and the next requests wait for it. */
const FIRST_VERSION_SPAN = 100;
const RECENT_WINDOW_MS = 4 * DAY_MS;
const MAX_RECENT_RECORD_COUNT = 7000;
// A socket's messages are not compressed, and a long one would delay an alert's signal.
export const MAX_SIGNAL_RECORD_COUNT = 20;
export const MAX_SIGNAL_PAGE_LENGTH = 16 * 1024;

function findRecordGroups(queries: Queries, filter: Filter<RecordRow>, limit?: number) {
  const options = { groupColumns: RECORD_GROUP_FIELDS, tupleColumns: RECORD_TUPLE_FIELDS, limit };
  return queries.findGroups(recordsTable, filter, options);
}

function toRecordGroup({ entity, updatedBy, deviceId, tuples }: RecordGroup): RecordGroup {
  return { entity, updatedBy, deviceId, tuples };
}

/** The records after `afterVersion`, up to the owner's version as the caller read it. */
export async function pullPage(
  queries: Queries,
  { id: ownerId, version: latestVersion, checkpoint }: PersonRow,
  afterVersion: number,
  now: number,
): Promise<RecordPage> {
  const startsLongPull = afterVersion === 0 && latestVersion > PAGE_VERSION_SPAN;
  let spanLength = startsLongPull ? FIRST_VERSION_SPAN : PAGE_VERSION_SPAN;
  const minRecordCount = spanLength / 2;
  const groups = [];
  let recordCount = 0;
  let version = Math.min(afterVersion, latestVersion);
  // A span of versions bounds each query's work under any plan, which ORDER BY with LIMIT does not.
  // Edits and purges leave gaps, so a page can take several spans.
  while (version < latestVersion && recordCount < minRecordCount) {
    const span = { gt: version, lte: Math.min(version + spanLength, latestVersion) };
    groups.push(...(await findRecordGroups(queries, { ownerId, version: span })));
    recordCount = groups.reduce((sum, { rowCount }) => sum + rowCount, 0);
    version = span.lte;
    spanLength = PAGE_VERSION_SPAN;
  }

  if (afterVersion === 0 && version < latestVersion) {
    // The first page also carries what Today needs, so it is right before the history arrives.
    const sortKey = { gte: toInstantSortKey(now - RECENT_WINDOW_MS) };
    const filter = { ownerId, sortKey, version: { gt: version } };
    groups.push(...(await findRecordGroups(queries, filter, MAX_RECENT_RECORD_COUNT)));
  }
  return { recordGroups: groups.map(toRecordGroup), cursor: { version, checkpoint } };
}

/** What a pull from just before `batch` gives. Undefined if that is too large for a signal. */
export async function pullSignalPage(
  queries: Queries,
  { ownerId, entities, previousCursor, cursor }: WriteBatch,
): Promise<SignalPage | undefined> {
  if (cursor.version - previousCursor.version > MAX_SIGNAL_RECORD_COUNT) return undefined;
  const version = { gt: previousCursor.version, lte: cursor.version };
  const groups = await findRecordGroups(queries, { ownerId, entity: { in: entities }, version });
  const page = { previousCursor, cursor, recordGroups: groups.map(toRecordGroup) };
  return JSON.stringify(page).length <= MAX_SIGNAL_PAGE_LENGTH ? page : undefined;
}
