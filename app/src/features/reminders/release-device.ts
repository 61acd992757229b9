import type { SessionManager } from '../../data/session/session-manager';
import type { Device } from '../../device/device';
import { clearNotifications } from './system-requests';

/** Ends reminders and push at sign-out. Each signed-out launch tries again. */
export function releaseDeviceOnSignOut(device: Device, sessionManager: SessionManager): void {
  sessionManager.state.subscribe((state) => {
    // A session that storage failed to read has not ended, and keeps its reminders.
    if (state.status !== 'open' || state.session || !state.hasStorage) return;
    void Promise.allSettled([clearNotifications(device), device.push.unregister()]);
  });
}
