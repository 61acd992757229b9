import type { Channel } from '@steady/domain/alerts/channels';
import type { Trigger } from '@steady/domain/reminders/trigger';
import type { ReminderPlatform } from '@steady/domain/reminders/plan-reminders';

/** `undetermined` can still be requested. `denied` changes only in the system's settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export type SettingsPage = 'notifications' | 'exactAlarms' | 'battery';

export interface NotificationRequest {
  /** A request with the id of an earlier one replaces it. */
  id: string;
  title: string;
  body: string;
  channel: Channel;
  /** Breaks through Focus on iOS, and stays on screen in a browser. */
  isTimeSensitive: boolean;
  payload: Record<string, unknown>;
}

export interface DeliveredNotification {
  id: string;
  deliveredAt: number;
  /** Unchecked: it may come from a remote push or from another version of the app. */
  payload: unknown;
}

export interface Notifications {
  platform: ReminderPlatform;
  /** The system settings that decide whether a notification arrives on time. */
  deliverySettings: Exclude<SettingsPage, 'notifications'>[];
  /** Creates or renames Android's channels. Android shows no permission prompt before that. */
  configureChannels: (names: Record<Channel, string>) => Promise<void>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Null in a browser, where a page cannot open the settings. */
  openSettings: ((page: SettingsPage) => Promise<void>) | null;

  show: (request: NotificationRequest) => Promise<void>;
  schedule: (request: NotificationRequest, trigger: Trigger) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** On Android this still lists a request whose alarm a force-stop has removed. */
  listScheduledIds: () => Promise<string[]>;

  listDelivered: () => Promise<DeliveredNotification[]>;
  /** Removes a delivered notification. Its trigger, if it repeats, stays. */
  dismiss: (id: string) => Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  onTap: (listener: (notification: DeliveredNotification) => void) => () => void;

  /** Call it at module scope. The system then runs `task` at times of its own choosing. */
  registerBackgroundTask: (task: () => Promise<void>) => void;
}
