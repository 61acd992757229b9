import { isAudibleChannel } from '@steady/domain/alerts/channels';
import { MISSED_AFTER_MS } from '@steady/domain/schedule/occurrence';
import { SECOND_MS } from '@steady/domain/time/clock';
import type {
  DeliveredNotification,
  NotificationRequest,
  Notifications,
  PermissionStatus,
} from './types';

/** Timers stop while a computer sleeps, so a long wait is split and checked against the clock. */
const MAX_TIMER_DELAY_MS = 20 * SECOND_MS;

/** Chromium forgets a notification if the list is read while that one is being shown. */
const LOCK_NAME = 'steady-notifications';

const isSupported = 'Notification' in window && 'serviceWorker' in navigator;
const pendingById = new Map<string, { request: NotificationRequest; at: number }>();
let timer: ReturnType<typeof setTimeout> | undefined;

function readPermission(): PermissionStatus {
  if (!isSupported) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function showNotification(request: NotificationRequest): Promise<void> {
  const { id, title, body, channel, isTimeSensitive, payload } = request;
  const registration = await navigator.serviceWorker.ready;
  const options = {
    body,
    tag: id,
    icon: '/icon-192.png',
    silent: !isAudibleChannel(channel),
    requireInteraction: isTimeSensitive,
    data: { id, deliveredAt: Date.now(), payload } satisfies DeliveredNotification,
  };
  await navigator.locks.request(LOCK_NAME, () => registration.showNotification(title, options));
}

function showDueNotifications(): void {
  clearTimeout(timer);
  const now = Date.now();
  let delayMs = MAX_TIMER_DELAY_MS;
  for (const [id, { request, at }] of pendingById) {
    if (at > now) {
      delayMs = Math.min(delayMs, at - now);
      continue;
    }
    pendingById.delete(id);
    // It rejects if the permission was withdrawn, which Today's banner reports.
    if (now - at <= MISSED_AFTER_MS) showNotification(request).catch(() => undefined);
  }
  if (pendingById.size > 0) timer = setTimeout(showDueNotifications, delayMs);
}

async function listShownNotifications(tag?: string): Promise<Notification[]> {
  const registration = isSupported ? await navigator.serviceWorker.getRegistration() : undefined;
  if (!registration?.active) return [];
  return navigator.locks.request(LOCK_NAME, () => registration.getNotifications({ tag }));
}

export const notifications: Notifications = {
  platform: 'web',
  deliverySettings: [],

  configureChannels: () => Promise.resolve(),
  getPermission: () => Promise.resolve(readPermission()),
  async requestPermission() {
    if (isSupported) await Notification.requestPermission();
    return readPermission();
  },
  openSettings: null,

  show: showNotification,
  schedule(request, trigger) {
    if (trigger.type !== 'date') {
      return Promise.reject(new Error(`A browser cannot schedule trigger type ${trigger.type}`));
    }
    pendingById.set(request.id, { request, at: trigger.at });
    showDueNotifications();
    return Promise.resolve();
  },
  cancel: (id) => Promise.resolve(void pendingById.delete(id)),
  listScheduledIds: () => Promise.resolve([...pendingById.keys()]),

  listDelivered: async () =>
    (await listShownNotifications()).map(({ data }) => data as DeliveredNotification),
  async dismiss(id) {
    for (const notification of await listShownNotifications(id)) notification.close();
  },
  // The other end of these messages is public/notification-clicks.js.
  onTap(listener) {
    if (!isSupported) return () => undefined;
    const { serviceWorker } = navigator;
    const handleMessage = ({ data }: MessageEvent<{ tapped?: DeliveredNotification }>) => {
      if (data.tapped) listener(data.tapped);
    };
    serviceWorker.addEventListener('message', handleMessage);
    void serviceWorker.ready.then(({ active }) => active?.postMessage('takeLaunchTap'));
    return () => serviceWorker.removeEventListener('message', handleMessage);
  },

  // A closed page runs nothing.
  registerBackgroundTask: () => undefined,
};
