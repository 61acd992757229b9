import { isEntityName } from '@steady/domain/entities/registry';
import { formatRecordKey, parseRecord, type RecordKey } from '@steady/domain/records/record';
import type { Database } from '../database/database';
import { createEmitter } from '../observable';
import { decodeRow, selectRowsByKey, type RecordRow } from './record-rows';

export interface UnreadableRecord extends RecordKey {
  ownerId: string;
  updatedAt: number;
  /** The start of the record's name, title or text, if that much can be read. */
  caption: string | null;
}

const CAPTION_PATTERN = /"(?:name|title|text)":"([^"\\]{1,60})/u;

/** True for damaged JSON, and for data that fails its schema, as a newer version's can. */
export function isUnreadableRow(row: RecordRow): boolean {
  if (row.data === null || !isEntityName(row.entity)) return false;
  const record = decodeRow(row);
  return !record || !parseRecord(record);
}

/** The records that reads have had to skip since the app started. Their rows stay as they are. */
export function createUnreadableRecords(database: Database) {
  const { emit, subscribe } = createEmitter();
  const keysByOwner = new Map<string, Map<string, RecordKey>>();
  /** The owners with damaged JSON. A full pull replaces it with the server's copy. */
  const ownerIdsToRepair = new Set<string>();

  function reportRow(ownerId: string, row: RecordRow): void {
    const keys = keysByOwner.get(ownerId) ?? new Map<string, RecordKey>();
    if (keys.has(formatRecordKey(row))) return;
    keysByOwner.set(ownerId, keys.set(formatRecordKey(row), { entity: row.entity, id: row.id }));
    if (!decodeRow(row) && row.syncState === 'synced') ownerIdsToRepair.add(ownerId);
    emit();
  }

  /** The synced ones that are still unreadable. The outbox lists those that are unsent. */
  async function listRecords(): Promise<UnreadableRecord[]> {
    const unreadable: UnreadableRecord[] = [];
    for (const [ownerId, keys] of keysByOwner) {
      const rows = await selectRowsByKey(database.execute, ownerId, [...keys.values()]);
      for (const { entity, id, updatedAt, data, syncState } of rows.filter(isUnreadableRow)) {
        const caption = CAPTION_PATTERN.exec(data ?? '')?.[1] ?? null;
        if (syncState === 'synced') unreadable.push({ ownerId, entity, id, updatedAt, caption });
      }
    }
    return unreadable;
  }

  return { subscribe, reportRow, listRecords, ownerIdsToRepair };
}
