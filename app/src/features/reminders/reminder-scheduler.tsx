import { useEffect } from 'react';
import { useWorkspace } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { watchPermission } from './notification-permission';
import { useNotificationTaps } from './use-notification-taps';
import { watchReminders } from './watch-reminders';

export function ReminderScheduler() {
  const workspace = useWorkspace();
  const device = useDevice();
  useEffect(() => watchPermission(workspace, device), [workspace, device]);
  useEffect(() => watchReminders(workspace, device), [workspace, device]);
  useNotificationTaps();
  return null;
}
