import { getEntity, type EntityName } from '../entities/registry';
import { hasPermission, type Permission } from './permissions';

/** What one person may do with another's records. A stranger has no permissions. */
export type Access = { kind: 'full' } | { kind: 'limited'; permissions: readonly Permission[] };

export function hasAnyPermission(access: Access, accepted: readonly Permission[]): boolean {
  if (access.kind === 'full') return true;
  return accepted.some((permission) => hasPermission(access.permissions, permission));
}

export function canReadEntity(access: Access, entity: EntityName): boolean {
  return hasAnyPermission(access, getEntity(entity).readableWith);
}

export function canWriteEntity(access: Access, entity: EntityName): boolean {
  return hasAnyPermission(access, getEntity(entity).writableWith);
}

/** The one function that decides who may see a record. */
export function canReadRecord(
  access: Access,
  { entity, data }: { entity: EntityName; data: object | null },
): boolean {
  if (access.kind === 'full') return true;
  if (data === null || getEntity(entity).isOwnerOnly?.(data)) return false;
  return canReadEntity(access, entity);
}
