import type { EntityName } from '@steady/domain/entities/registry';
import type { Workspace } from '../session/workspace';
import { selectRecords } from './record-rows';

/**
 * Removes the records that sort before `sortKey`, unsent ones included. It leaves no tombstones,
 * so it is only for an entity that the server and every device purge by the same rule.
 */
export async function purgeRecordsBefore(
  { database, records }: Workspace,
  ownerId: string,
  entity: EntityName,
  sortKey: string,
): Promise<void> {
  const condition = 'WHERE owner_id = ? AND entity = ? AND sort_key < ?';
  const parameters = [ownerId, entity, sortKey];
  const expiredRecords = await selectRecords(database.execute, condition, parameters);
  if (expiredRecords.length === 0) return;
  await database.execute(`DELETE FROM records ${condition}`, parameters);
  records.announceChange(ownerId, expiredRecords, 'sync');
}
