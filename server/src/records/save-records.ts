import { randomUUID } from 'node:crypto';
import { canReadRecord, type Access } from '@steady/domain/access/access';
import type { EntityName } from '@steady/domain/entities/registry';
import { findActiveLinks } from '../access/active-links';
import { getLinkAccess } from '../access/resolve-access';
import { announceWrites } from '../alerts/announce-writes';
import { applyLocationRules } from '../location/apply-location-rules';
import type { Transaction } from '../store/store';
import type { RecordWrite, WriteOrigin } from './record-write';
import { checkpointsTable, peopleTable, recordsTable, type PersonRow } from './tables';

function isVisibleWrite(access: Access, { record, previous }: RecordWrite): boolean {
  const entity = record.entity as EntityName;
  return [record.data, previous?.data ?? null].some((data) =>
    canReadRecord(access, { entity, data }),
  );
}

/** A caregiver is signalled only about writes that they may read; timing alone would leak data. */
async function signalReaders(
  transaction: Transaction,
  { id: ownerId, checkpoint }: PersonRow,
  writes: RecordWrite[],
) {
  const links = await findActiveLinks(transaction, { recipientId: ownerId });
  const caregiverIds = links
    .filter((link) => writes.some((write) => isVisibleWrite(getLinkAccess(link), write)))
    .map(({ caregiverId }) => caregiverId);
  await transaction.notify([ownerId, ...caregiverIds], { topic: 'records', ownerId, checkpoint });
}

/**
 * The server's one write path for records. The caller holds the owner's lock and has validated
 * `requestedWrites`. Returns the owner's row after the write.
 */
export async function saveRecords(
  transaction: Transaction,
  origin: WriteOrigin,
  owner: PersonRow,
  requestedWrites: RecordWrite[],
): Promise<PersonRow> {
  const { ownerId, now } = origin;
  const writes = await applyLocationRules(transaction, origin, requestedWrites);
  if (writes.length === 0) return owner;

  const checkpoint = randomUUID();
  const updatedOwner = { ...owner, checkpoint, version: owner.version + writes.length };
  await Promise.all([
    transaction.put(
      recordsTable,
      writes.map(({ record }, index) => ({
        ...record,
        ownerId,
        version: owner.version + index + 1,
      })),
    ),
    transaction.put(peopleTable, [updatedOwner]),
    transaction.put(checkpointsTable, [{ ownerId, checkpoint, createdAt: now }]),
    signalReaders(transaction, updatedOwner, writes),
    announceWrites(transaction, origin, writes),
  ]);
  return updatedOwner;
}
