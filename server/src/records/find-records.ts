import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { preferences, type Preferences } from '@steady/domain/entities/person';
import type { EntityName } from '@steady/domain/entities/registry';
import { groupBy } from '@steady/domain/group-by';
import { MIN_LIVE_SORT_KEY, type RecordRange } from '@steady/domain/records/range';
import type { RecordReader } from '@steady/domain/records/reader';
import {
  parseRecord,
  parseRecords,
  type RecordKey,
  type SyncRecord,
} from '@steady/domain/records/record';
import type { Filter, Queries, Transaction } from '../store/store';
import { recordsTable, toSyncRecord, type RecordRow } from './tables';

// These functions check no permission. Whatever leaves the server goes through `canReadRecord`.

/** Includes tombstones. */
export function findRecordsByKey(
  transaction: Transaction,
  ownerId: string,
  keys: readonly RecordKey[],
): Promise<RecordRow[]> {
  return transaction.findByKeys(
    recordsTable,
    keys.map(({ entity, id }) => ({ ownerId, entity, id })),
  );
}

function buildRangeFilter(range: RecordRange): Filter<RecordRow> {
  const { from = MIN_LIVE_SORT_KEY, before, filterHint } = range;
  const sortKey = { gte: from, lt: before };
  if (filterHint?.value === undefined) return { sortKey };
  // A text search, because PostgreSQL's JSON operators throw on data that contains \u0000.
  return { sortKey, data: { containsText: `"${filterHint.field}":"${filterHint.value}"` } };
}

export async function findRecordsInRange(
  queries: Queries,
  ownerId: string,
  entity: EntityName,
  { order, limit, id, ...range }: RecordRange & { id?: string },
): Promise<SyncRecord[]> {
  const rows = await queries.find(
    recordsTable,
    { ownerId, entity, ...buildRangeFilter(range), ...(id && { id }) },
    { orderBy: 'sortKey', order, limit },
  );
  return rows.map(toSyncRecord);
}

export function createRecordReader(queries: Queries, ownerId: string): RecordReader {
  return {
    list: async (entity, range = {}) =>
      parseRecords(await findRecordsInRange(queries, ownerId, entity, range)),
    async get(entity, id) {
      const [row] = await queries.find(recordsTable, { ownerId, entity, id });
      return row ? parseRecord(row) : null;
    },
  };
}

/**
 * Returns a function that creates the reader of one of `ownerIds`. Their readers share one query
 * for each distinct `list` call, and cache its rows, so use them for a single request only.
 */
export function createBatchedReaders(
  queries: Queries,
  ownerIds: string[],
): (ownerId: string) => RecordReader {
  const batches = new Map<string, Promise<Map<string, RecordRow[]>>>();

  async function findRowsByOwner(entity: EntityName, range: RecordRange) {
    const rows = await queries.find(
      recordsTable,
      { ownerId: { in: ownerIds }, entity, ...buildRangeFilter(range) },
      { orderBy: 'sortKey', order: range.order },
    );
    return groupBy(rows, ({ ownerId }) => ownerId);
  }

  return (ownerId) => ({
    ...createRecordReader(queries, ownerId),
    async list(entity, range = {}) {
      const key = JSON.stringify([entity, range]);
      const batch = batches.get(key) ?? findRowsByOwner(entity, range);
      batches.set(key, batch);
      const rows = (await batch).get(ownerId) ?? [];
      return parseRecords(rows.slice(0, range.limit));
    },
  });
}

/** A person's name, language and notification switches. */
export async function loadPreferences(queries: Queries, personId: string): Promise<Preferences> {
  const stored = await createRecordReader(queries, personId).get('preferences', SINGLETON_ID);
  return stored ?? preferences.schema.parse({ language: 'en' });
}
