import { listUnsentChanges } from '@steady/app/data/sync/outbox';
import { findLink } from '../model';
import type { World } from '../world';
import { listFinalRevocations } from './access-rules';

/** A device stores only its account's records and those of the profiles that it manages. */
export async function checkStoredAccess({ devices, model }: World): Promise<string[]> {
  const violations: string[] = [];
  for (const { name, accountId, app } of devices) {
    const { database } = app.workspace;
    const otherOwners = await database.execute<{ ownerId: string }>(
      'SELECT DISTINCT owner_id AS ownerId FROM records WHERE owner_id <> ?',
      [accountId],
    );
    for (const { ownerId } of otherOwners) {
      const link = findLink(model, ownerId, accountId);
      const isActive = link && listFinalRevocations(model, link, 'health').length === 0;
      // A removed guardian first chooses whether to export or discard unsent changes.
      const awaitsChoice = (await listUnsentChanges(database)).some(
        (row) => row.ownerId === ownerId,
      );
      const isAllowed = link?.isGuardian && (isActive || awaitsChoice);
      if (!isAllowed) violations.push(`Leak: ${name} stores records of ${ownerId}`);
    }
  }
  return violations;
}
