import { ApiError } from '@steady/domain/api/errors';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { EntityName } from '@steady/domain/entities/registry';
import { buildRecords, type EditAuthor, type UncheckedEdit } from '@steady/domain/records/edits';
import { MIN_LIVE_SORT_KEY, type RecordRange } from '@steady/domain/records/range';
import type { RecordReader } from '@steady/domain/records/reader';
import { parseRecord, type RecordOf, type SyncRecord } from '@steady/domain/records/record';
import type { Database, Execute } from '../database/database';
import { createEmitter } from '../observable';
import { hasAccountRecords } from '../session/data-loss';
import {
  decodeRow,
  selectRows,
  selectRowsByKey,
  upsertRecords,
  type RecordRow,
} from './record-rows';
import { createUnreadableRecords, isUnreadableRow } from './unreadable-records';

export interface RecordChange {
  ownerId: string;
  entities: Set<string>;
  /** Empty if the owner's records were erased. */
  writtenRecords: SyncRecord[];
  source: 'edit' | 'sync';
}

const ABOVE_EVERY_SORT_KEY = '~';
const NO_LIMIT = -1;

/** A row whose JSON is damaged passes, so that it is still reported. */
function buildFilter(hint: RecordRange['filterHint']) {
  if (!hint) return { condition: 'true', parameters: [] };
  const { field, value } = hint;
  const comparison = value === undefined ? 'IS NOT NULL' : '= ?';
  return {
    condition: `iif(json_valid(data), data ->> ? ${comparison}, true)`,
    parameters: value === undefined ? [field] : [field, value],
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;

/** The records of the people on this device: the account's own and its managed profiles'. */
export function createRecordStore(
  database: Database,
  accountId: string | null,
  getAuthor: (ownerId: string) => EditAuthor,
) {
  const { emit, subscribe } = createEmitter<RecordChange>();
  const unreadable = createUnreadableRecords(database);

  function announceChange(ownerId: string, records: SyncRecord[], source: RecordChange['source']) {
    if (records.length === 0) return;
    emit({
      ownerId,
      entities: new Set(records.map(({ entity }) => entity)),
      writtenRecords: records,
      source,
    });
  }

  function parseRows<Name extends EntityName>(
    ownerId: string,
    rows: RecordRow[],
  ): RecordOf<Name>[] {
    return rows.flatMap((row) => {
      const record = decodeRow(row);
      const parsed = record && parseRecord<Name>(record);
      if (!parsed && isUnreadableRow(row)) unreadable.reportRow(ownerId, row);
      return parsed ?? [];
    });
  }

  function createReader(ownerId: string): RecordReader {
    return {
      async list(entity, { from = MIN_LIVE_SORT_KEY, before, order, limit, filterHint } = {}) {
        const filter = buildFilter(filterHint);
        const rows = await selectRows(
          database.execute,
          `WHERE owner_id = ? AND entity = ? AND sort_key >= ? AND sort_key < ? AND ${filter.condition}
           ORDER BY sort_key ${order === 'desc' ? 'DESC' : 'ASC'} LIMIT ?`,
          [
            ownerId,
            entity,
            from,
            before ?? ABOVE_EVERY_SORT_KEY,
            ...filter.parameters,
            limit ?? NO_LIMIT,
          ],
        );
        return parseRows(ownerId, rows);
      },
      async get(entity, id) {
        const rows = await selectRowsByKey(database.execute, ownerId, [{ entity, id }]);
        return parseRows<typeof entity>(ownerId, rows)[0] ?? null;
      },
    };
  }

  /** An edit of a record that only the server still has would replace its other fields with defaults. */
  async function requireLocalCopies(
    execute: Execute,
    ownerId: string,
    edits: readonly UncheckedEdit[],
    rows: RecordRow[],
  ): Promise<void> {
    const isDamaged = rows.some((row) => row.syncState === 'synced' && !decodeRow(row));
    const editsOwnSingleton = ownerId === accountId && edits.some(({ id }) => id === SINGLETON_ID);
    if (isDamaged || (editsOwnSingleton && !(await hasAccountRecords(execute, ownerId)))) {
      throw new ApiError('offline', 'edits names a record that must be pulled again first');
    }
  }

  /**
   * The device's one write path: stores all of `edits` and marks them pending, or stores none.
   * No record is stamped before `minStamp`.
   */
  async function writeEdits(
    ownerId: string,
    edits: readonly UncheckedEdit[],
    minStamp = 0,
  ): Promise<void> {
    const written = await database.transaction(async (execute) => {
      const rows = await selectRowsByKey(execute, ownerId, edits);
      await requireLocalCopies(execute, ownerId, edits, rows);
      // A damaged unsent row has no fields to keep, but the new stamp must still exceed its own.
      const stored = rows.map((row) => decodeRow(row) ?? { ...row, data: {} });
      const author = getAuthor(ownerId);
      const records = buildRecords(edits, stored, {
        ...author,
        now: Math.max(author.now, minStamp),
      });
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
    emit({
      ownerId,
      entities: new Set(rows.map(({ entity }) => entity)),
      writtenRecords: [],
      source: 'sync',
    });
  }

  return { subscribe, announceChange, createReader, writeEdits, eraseOwner, unreadable };
}
