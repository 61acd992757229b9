import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { canReadRecord, type Access } from '@steady/domain/access/access';
import type { EntityName } from '@steady/domain/entities/registry';
import type { CareLinkRow } from '../access/care-links-table';
import { getLinkAccess } from '../access/resolve-access';
import { announceWrites } from '../alerts/announce-writes';
import { applyLocationRules } from '../location/apply-location-rules';
import type { Transaction, WriteBatch } from '../store/store';
import type { WriteState } from './load-write-state';
import type { RecordWrite, WriteOrigin } from './record-write';
import {
  checkpointsTable,
  peopleTable,
  recordsTable,
  type PersonRow,
  type RecordRow,
} from './tables';

const INSERT_CHUNK_SIZE = 200;

function isVisibleWrite(access: Access, { record, previous }: RecordWrite): boolean {
  const entity = record.entity as EntityName;
  return [record.data, previous?.data ?? null].some((data) =>
    canReadRecord(access, { entity, data }),
  );
}

/** A caregiver is signalled only about writes that they may read; timing alone would leak data. */
function listSignaledCaregiverIds(links: CareLinkRow[], writes: RecordWrite[]): string[] {
  return links
    .filter((link) => writes.some((write) => isVisibleWrite(getLinkAccess(link), write)))
    .map(({ caregiverId }) => caregiverId);
}

/** Sends each chunk before it encodes the next, so that PostgreSQL works meanwhile. */
async function insertRecords(transaction: Transaction, rows: RecordRow[]): Promise<void> {
  if (rows.length <= INSERT_CHUNK_SIZE) return transaction.insert(recordsTable, rows);
  await Promise.all([
    transaction.insert(recordsTable, rows.slice(0, INSERT_CHUNK_SIZE)),
    setImmediate().then(() => insertRecords(transaction, rows.slice(INSERT_CHUNK_SIZE))),
  ]);
}

/**
 * The server's one write path for records. The caller holds the owner's lock and has validated
 * `requestedWrites`. Returns the owner's row after the write.
 */
export async function saveRecords(
  transaction: Transaction,
  origin: WriteOrigin,
  { owner, links }: Pick<WriteState, 'owner' | 'links'>,
  requestedWrites: RecordWrite[],
): Promise<PersonRow> {
  const { ownerId, sourceSessionId, now } = origin;
  const writes = await applyLocationRules(transaction, origin, requestedWrites);
  if (writes.length === 0) return owner;

  const checkpoint = randomUUID();
  const batch: WriteBatch = {
    ownerId,
    entities: [...new Set(writes.map(({ record }) => record.entity))],
    previousCursor: { version: owner.version, checkpoint: owner.checkpoint },
    cursor: { version: owner.version + writes.length, checkpoint },
    sourceSessionId,
  };
  const updatedOwner = { ...owner, ...batch.cursor };
  const readerIds = [ownerId, ...listSignaledCaregiverIds(links, writes)];
  const newRows: RecordRow[] = [];
  const changedRows: RecordRow[] = [];
  for (const [index, { record, previous }] of writes.entries()) {
    const rows = previous ? changedRows : newRows;
    rows.push({ ownerId, version: owner.version + index + 1, ...record });
  }
  await Promise.all([
    insertRecords(transaction, newRows),
    transaction.put(recordsTable, changedRows),
    transaction.put(peopleTable, [updatedOwner]),
    transaction.insert(checkpointsTable, [{ ownerId, checkpoint, createdAt: now }]),
    transaction.notify(readerIds, { topic: 'records', ownerId, checkpoint, batch }),
    announceWrites(transaction, origin, links, writes),
  ]);
  return updatedOwner;
}
