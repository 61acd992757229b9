import { buildRecords, type EditAuthor, type UncheckedEdit } from '@steady/domain/records/edits';
import { MIN_LIVE_SORT_KEY } from '@steady/domain/records/range';
import type { RecordReader } from '@steady/domain/records/reader';
import { parseRecord, parseRecords, type SyncRecord } from '@steady/domain/records/record';
import type { Database } from '../database/database';
import { createEmitter } from '../observable';
import { selectRecords, selectRecordsByKey, upsertRecords } from './record-rows';

export interface RecordChange {
  ownerId: string;
  entities: Set<string>;
  source: 'edit' | 'sync';
}

const ABOVE_EVERY_SORT_KEY = '~';
const NO_LIMIT = -1;

export type RecordStore = ReturnType<typeof createRecordStore>;

/** The records of the people on this device: the account's own and its managed profiles'. */
export function createRecordStore(database: Database, getAuthor: (ownerId: string) => EditAuthor) {
  const { emit, subscribe } = createEmitter<RecordChange>();

  function announceChange(ownerId: string, records: SyncRecord[], source: RecordChange['source']) {
    if (records.length === 0) return;
    emit({ ownerId, entities: new Set(records.map(({ entity }) => entity)), source });
  }

  function createReader(ownerId: string): RecordReader {
    return {
      async list(entity, { from = MIN_LIVE_SORT_KEY, before, order, limit } = {}) {
        const records = await selectRecords(
          database.execute,
          `WHERE owner_id = ? AND entity = ? AND sort_key >= ? AND sort_key < ?
           ORDER BY sort_key ${order === 'desc' ? 'DESC' : 'ASC'} LIMIT ?`,
          [ownerId, entity, from, before ?? ABOVE_EVERY_SORT_KEY, limit ?? NO_LIMIT],
        );
        return parseRecords(records);
      },
      async get(entity, id) {
        const [record] = await selectRecordsByKey(database.execute, ownerId, [{ entity, id }]);
        return record ? parseRecord(record) : null;
      },
    };
  }

  /** The device's one write path: stores all of `edits` and marks them pending, or stores none. */
  async function writeEdits(ownerId: string, edits: readonly UncheckedEdit[]): Promise<void> {
    const written = await database.transaction(async (execute) => {
      const stored = await selectRecordsByKey(execute, ownerId, edits);
      const records = buildRecords(edits, stored, getAuthor(ownerId));
      await upsertRecords(execute, ownerId, records, 'pending');
      return records;
    });
    announceChange(ownerId, written, 'edit');
  }

  /** Removes an owner's records from this device only. It leaves no tombstones. */
  async function eraseOwner(ownerId: string): Promise<void> {
    const rows = await database.transaction(async (execute) => {
      const entityRows = await execute<{ entity: string }>(
        'SELECT DISTINCT entity FROM records WHERE owner_id = ?',
        [ownerId],
      );
      await execute('DELETE FROM records WHERE owner_id = ?', [ownerId]);
      await execute('DELETE FROM sync_cursors WHERE owner_id = ?', [ownerId]);
      return entityRows;
    });
    emit({ ownerId, entities: new Set(rows.map(({ entity }) => entity)), source: 'sync' });
  }

  return { subscribe, announceChange, createReader, writeEdits, eraseOwner };
}
