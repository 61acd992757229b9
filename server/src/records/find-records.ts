import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { preferences, type Preferences } from '@steady/domain/entities/person';
import type { EntityName } from '@steady/domain/entities/registry';
import { MIN_LIVE_SORT_KEY, type RecordRange } from '@steady/domain/records/range';
import type { RecordReader } from '@steady/domain/records/reader';
import {
  parseRecord,
  parseRecords,
  type RecordKey,
  type SyncRecord,
} from '@steady/domain/records/record';
import type { Queries } from '../store/store';
import { recordsTable, toSyncRecord, type RecordRow } from './tables';

// These functions check no permission. Whatever leaves the server goes through `canReadRecord`.

/** Includes tombstones, and may include other records that share an id with a key. */
export function findRecordsByKey(
  queries: Queries,
  ownerId: string,
  keys: readonly RecordKey[],
): Promise<RecordRow[]> {
  return queries.find(recordsTable, {
    ownerId,
    entity: { in: [...new Set(keys.map(({ entity }) => entity))] },
    id: { in: keys.map(({ id }) => id) },
  });
}

export async function findRecordsInRange(
  queries: Queries,
  ownerId: string,
  entity: EntityName,
  { from = MIN_LIVE_SORT_KEY, before, order, limit, id }: RecordRange & { id?: string },
): Promise<SyncRecord[]> {
  const rows = await queries.find(
    recordsTable,
    { ownerId, entity, sortKey: { gte: from, lt: before }, ...(id && { id }) },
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

/** A person's name, language and notification switches. */
export async function loadPreferences(queries: Queries, personId: string): Promise<Preferences> {
  const stored = await createRecordReader(queries, personId).get('preferences', SINGLETON_ID);
  return stored ?? preferences.schema.parse({ language: 'en' });
}
