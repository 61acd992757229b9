import { canReadEntity } from '@steady/domain/access/access';
import { toInstantSortKey } from '@steady/domain/entities/define-entity';
import type { EntityName } from '@steady/domain/entities/registry';
import { loadNearbyInstants } from '@steady/domain/location/load-nearby-instants';
import { getRetentionStart, selectRecordablePoints } from '@steady/domain/location/recording-rules';
import { parseRecords } from '@steady/domain/records/record';
import { findActiveLinks } from '../access/active-links';
import { getLinkAccess } from '../access/resolve-access';
import { createRecordReader } from '../records/find-records';
import type { RecordWrite, WriteOrigin } from '../records/record-write';
import { recordsTable } from '../records/tables';
import type { Transaction } from '../store/store';

function listWrittenRecords<Name extends EntityName>(writes: RecordWrite[], entity: Name) {
  return parseRecords<Name>(
    writes.map(({ record }) => record).filter((record) => record.entity === entity),
  );
}

async function removePointsBefore(transaction: Transaction, ownerId: string, instant: number) {
  await transaction.remove(recordsTable, {
    ownerId,
    entity: 'locationPoint',
    sortKey: { lt: toInstantSortKey(instant) },
  });
  const links = await findActiveLinks(transaction, { recipientId: ownerId });
  const caregiverIds = links
    .filter((link) => canReadEntity(getLinkAccess(link), 'locationPoint'))
    .map(({ caregiverId }) => caregiverId);
  await transaction.notify(caregiverIds, { topic: 'records', ownerId });
}

/** Applies a "delete history" among `writes`, and drops the points that may not be stored. */
export async function applyLocationRules(
  transaction: Transaction,
  { ownerId, actorId, now }: WriteOrigin,
  writes: RecordWrite[],
): Promise<RecordWrite[]> {
  const newEvents = listWrittenRecords(writes, 'locationEvent');
  const newPoints = listWrittenRecords(writes, 'locationPoint');
  if (newEvents.length === 0 && newPoints.length === 0) return writes;

  const reader = createRecordReader(transaction, ownerId);
  const events = [...(await reader.list('locationEvent')), ...newEvents];
  if (newEvents.some(({ kind }) => kind === 'cleared')) {
    await removePointsBefore(transaction, ownerId, getRetentionStart(events, now));
  }

  // Only the owner can consent, so not even a guardian records points for them.
  const candidates = actorId === ownerId ? newPoints : [];
  const storedInstants = await loadNearbyInstants(reader, candidates);
  const acceptedIds = new Set(
    selectRecordablePoints(candidates, { events, storedInstants, now }).map(({ id }) => id),
  );
  return writes.filter(
    ({ record }) => record.entity !== 'locationPoint' || !record.data || acceptedIds.has(record.id),
  );
}
