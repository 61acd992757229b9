import type { SessionManager } from '../../data/session/session-manager';
import type { Device } from '../../device/device';

/** Keeps reminders scheduled while the app stays closed. */
export function registerReminderTask(device: Device, sessionManager: SessionManager): void {
  device.notifications.registerBackgroundTask(async () => {
    const { renewReminders } = await import('../lazy-exports');
    await renewReminders(device, sessionManager);
  });
}
