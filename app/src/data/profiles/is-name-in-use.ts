import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import { foldText } from '@steady/domain/fold-text';
import { managedOwnerIdsValue, type Workspace } from '../session/workspace';

/** True if a person on this device other than `exceptId` has `name`, ignoring case and accents. */
export async function isNameInUse(
  { personId, localValues, records }: Workspace,
  name: string,
  exceptId?: string,
): Promise<boolean> {
  const otherIds = [personId, ...localValues.get(managedOwnerIdsValue)].filter(
    (id) => id !== exceptId,
  );
  const others = await Promise.all(
    otherIds.map((id) => records.createReader(id).get('preferences', SINGLETON_ID)),
  );
  return others.some((other) => other && foldText(other.displayName) === foldText(name));
}
