import type { LocalValue } from '../../data/local-values/local-values';
import type { Workspace } from '../../data/session/workspace';
import type { Device } from '../../device/device';
import type { PermissionStatus } from '../../device/notifications/types';
import { configureChannels } from './configure-channels';

/** Null until the system has answered. */
export const permissionValue: LocalValue<PermissionStatus | null> = {
  key: 'notificationPermission',
  defaultValue: null,
  isMemoryOnly: true,
};

/** Reads it now and on each resume, which follows any visit to the settings. Returns the stop function. */
export function watchPermission({ localValues }: Workspace, { notifications, system }: Device) {
  function refreshPermission(): void {
    void notifications.getPermission().then((status) => localValues.set(permissionValue, status));
  }
  refreshPermission();
  return system.onResume(refreshPermission);
}

export async function requestPermission(workspace: Workspace, device: Device): Promise<void> {
  // Android prompts only once a channel exists. A browser prompts only straight after a press.
  if (device.notifications.platform === 'android') await configureChannels(workspace, device);
  await workspace.localValues.set(permissionValue, await device.notifications.requestPermission());
}
