import * as z from 'zod';

export const PERMISSIONS = [
  'routinesView',
  'routinesEdit',
  'health',
  'recordDoses',
  'emotions',
  'activity',
  'location',
  'crisisAlerts',
  'supportDetails',
] as const;

export const permissionSchema = z.enum(PERMISSIONS);
export type Permission = z.infer<typeof permissionSchema>;

export const IMPLIED_PERMISSION: Partial<Record<Permission, Permission>> = {
  routinesEdit: 'routinesView',
  recordDoses: 'health',
};

export function hasPermission(granted: readonly Permission[], required: Permission): boolean {
  return granted.some(
    (permission) => permission === required || IMPLIED_PERMISSION[permission] === required,
  );
}
