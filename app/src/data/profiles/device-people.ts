import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { managedOwnerIdsValue, type Workspace } from '../session/workspace';

/** The name and picture of the account holder and of each managed profile. */
export function loadDevicePeople({ personId, localValues, records }: Workspace) {
  return Promise.all(
    [personId, ...localValues.get(managedOwnerIdsValue)].map(async (id) => {
      const preferences = await records.createReader(id).get('preferences', SINGLETON_ID);
      return { id, name: preferences?.displayName ?? '', picture: preferences?.picture ?? null };
    }),
  );
}
