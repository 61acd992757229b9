import { syncProfiles } from '../../data/profiles/sync-profiles';
import type { SessionManager } from '../../data/session/session-manager';
import { recordOnlineZone, recordZoneChanges } from '../../data/session/record-zone-change';
import type { Device } from '../../device/device';
import { createReminderUpdater } from './update-reminders';

export async function renewReminders(
  device: Device,
  sessionManager: SessionManager,
): Promise<void> {
  const { workspace, session, hasStorage } = await sessionManager.openWorkspace();
  if (!session || !hasStorage) return;
  const updateReminders = createReminderUpdater(workspace, device);
  await recordZoneChanges(workspace, device);
  // The system can end the task at any time, so the plan does not wait for the network.
  await updateReminders('all');
  const status = await workspace.sync.syncNow();
  // Offline, the list of profiles stays as it is.
  await syncProfiles(workspace).catch(() => undefined);
  await updateReminders('changes');
  if (status === 'synced') await recordOnlineZone(workspace, device);
}
