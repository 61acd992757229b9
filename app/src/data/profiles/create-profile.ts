import { ApiError } from '@steady/domain/api/errors';
import { MAX_PROFILES_PER_GUARDIAN } from '@steady/domain/api/family';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { ProfileDetails } from '@steady/domain/family/profile-details';
import type { Device } from '../../device/device';
import { recordZoneChange } from '../session/record-zone-change';
import { managedOwnerIdsValue, type Workspace } from '../session/workspace';

export function getRegistrationId(ownerId: string): string {
  return `createProfile.${ownerId}`;
}

/** It has an alert's priority, because the server refuses an alert from an unknown profile. */
export function queueRegistration({ commands }: Workspace, ownerId: string): Promise<void> {
  const id = getRegistrationId(ownerId);
  return commands.enqueueCommand({ id, endpoint: 'createProfile', input: { ownerId } }, 'alert');
}

/** Works offline. Resolves to the new profile's id. */
export async function createProfile(
  workspace: Workspace,
  device: Device,
  details: ProfileDetails,
): Promise<string> {
  const { localValues, records } = workspace;
  const profileIds = localValues.get(managedOwnerIdsValue);
  if (profileIds.length >= MAX_PROFILES_PER_GUARDIAN) throw new ApiError('tooManyProfiles');

  const ownerId = device.system.createId();
  await records.writeEdits(ownerId, [
    { entity: 'preferences', id: SINGLETON_ID, data: { ...details, setupComplete: true } },
  ]);
  await recordZoneChange(workspace, ownerId, device);
  await localValues.set(managedOwnerIdsValue, [...localValues.get(managedOwnerIdsValue), ownerId]);
  await queueRegistration(workspace, ownerId);
  return ownerId;
}
