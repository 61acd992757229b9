import { ApiError } from '@steady/domain/api/errors';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { buildRecords, type EditAuthor, type UncheckedEdit } from '@steady/domain/records/edits';
import type { RecordReader } from '@steady/domain/records/reader';
import { indexRecords, type SyncRecord } from '@steady/domain/records/record';
import { decodeRecordGroup, type RecordGroup } from '@steady/domain/records/record-group';
import { splitIntoBatches } from '@steady/domain/split-into-batches';
import type { SqlStatement } from '../../device/databases/types';
import type { Database, Execute } from '../database/database';
import { createEmitter } from '../observable';
import { hasAccountRecords } from '../session/data-loss';
import { createLocalReader } from './local-reader';
import { buildUpserts, decodeRow, selectRowsByKey, type RecordRow } from './record-rows';
import { createUnreadableRecords } from './unreadable-records';

/** An import is validated in batches, so that the screen responds between them. */
const EDITS_PER_BATCH = 1000;

export interface RecordChange {
  ownerId: string;
  entities: Set<string>;
  /** Empty if the owner's records were erased. */
  listWrittenRecords: () => SyncRecord[];
  source: 'edit' | 'sync';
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
      listWrittenRecords: () => records,
      source,
    });
  }

  /** Decodes `groups` only if a subscriber lists the records. */
  function announcePull(ownerId: string, groups: RecordGroup[]) {
    if (groups.length === 0) return;
    emit({
      ownerId,
      entities: new Set(groups.map(({ entity }) => entity)),
      listWrittenRecords: () => groups.flatMap(decodeRecordGroup),
      source: 'sync',
    });
  }

  function createReader(ownerId: string): RecordReader {
    return createLocalReader(database, ownerId, (row) => unreadable.reportRow(ownerId, row));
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

  async function buildEditedRecords(
    execute: Execute,
    ownerId: string,
    edits: UncheckedEdit[],
    author: EditAuthor,
  ): Promise<SyncRecord[]> {
    const rows = await selectRowsByKey(execute, ownerId, edits);
    await requireLocalCopies(execute, ownerId, edits, rows);
    // A damaged unsent row has no fields to keep, but the new stamp must still exceed its own.
    const stored = rows.map((row) => decodeRow(row) ?? { ...row, data: {} });
    return buildRecords(edits, stored, author);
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
    const written = await database.runExclusive(async ({ execute, executeBatch }) => {
      const author = getAuthor(ownerId);
      const now = Math.max(author.now, minStamp);
      const records: SyncRecord[] = [];
      const statements: SqlStatement[] = [];
      for (const batch of splitIntoBatches([...indexRecords(edits).values()], EDITS_PER_BATCH)) {
        const edited = await buildEditedRecords(execute, ownerId, batch, { ...author, now });
        records.push(...edited);
        statements.push(...buildUpserts(ownerId, edited, 'pending'));
      }
      await executeBatch(statements);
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
      listWrittenRecords: () => [],
      source: 'sync',
    });
  }

  return {
    subscribe,
    announceChange,
    announcePull,
    createReader,
    writeEdits,
    eraseOwner,
    unreadable,
  };
}
