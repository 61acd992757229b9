import {
  hasPermission,
  IMPLIED_PERMISSION,
  PERMISSIONS,
  type Permission,
} from '../access/permissions';

/** Also adds what `added` implies. The result is in the order of `PERMISSIONS`. */
export function addPermissions(
  granted: readonly Permission[],
  added: readonly Permission[],
): Permission[] {
  return PERMISSIONS.filter((permission) => hasPermission([...granted, ...added], permission));
}

/** `permissions` with what they imply, without duplicates. */
export function expandPermissions(permissions: readonly Permission[]): Permission[] {
  return addPermissions([], permissions);
}

/** Also removes each permission that implies a removed one. */
export function removePermissions(
  granted: readonly Permission[],
  removed: readonly Permission[],
): Permission[] {
  return expandPermissions(granted).filter(
    (permission) =>
      !removed.some((other) => other === permission || other === IMPLIED_PERMISSION[permission]),
  );
}
