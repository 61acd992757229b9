import { CHANNEL_IDS, type Channel } from '@steady/domain/alerts/channels';
import { SECOND_MS } from '@steady/domain/time/clock';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Expo from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { toChannelInput, toContentInput, toTriggerInput } from './expo-requests';
import { decodePayload } from './payload-encoding';
import type { DeliveredNotification, Notifications, PermissionStatus } from './types';

const TASK_NAME = 'renew-reminders';
const TASK_INTERVAL_MINUTES = 30;
const EXACT_ALARM_API_LEVEL = 31;
const ANDROID_SETTINGS_ACTIONS = {
  exactAlarms: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

const isAndroid = Platform.OS === 'android';
const shownMessageIds = new Set<unknown>();

/** An inbox message can arrive both by remote push and over the socket. False for the second. */
function claimMessage({ request }: Expo.Notification): boolean {
  const messageId = decodePayload(request.content.data)?.messageId;
  if (shownMessageIds.has(messageId)) return false;
  if (messageId) shownMessageIds.add(messageId);
  return true;
}

// In the foreground nothing shows unless this answers within 3 seconds, so it does no I/O.
Expo.setNotificationHandler({
  handleNotification(notification) {
    const shouldShow = claimMessage(notification);
    return Promise.resolve({
      shouldShowBanner: shouldShow,
      shouldShowList: shouldShow,
      // False would also remove Android's banner. The content and channel decide on the sound.
      shouldPlaySound: shouldShow,
      shouldSetBadge: false,
    });
  },
});

/** Android 13 reports `denied` before its first prompt, so `canAskAgain` distinguishes the two. */
function toPermissionStatus(response: Expo.NotificationPermissionsStatus): PermissionStatus {
  if (response.status === Expo.PermissionStatus.GRANTED) return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function listDeliverySettings(): Notifications['deliverySettings'] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= EXACT_ALARM_API_LEVEL ? ['exactAlarms', 'battery'] : ['battery'];
}

function toDelivered({ request, date }: Expo.Notification): DeliveredNotification {
  return {
    id: request.identifier,
    // `date` is in seconds on iOS and in milliseconds on Android.
    deliveredAt: Math.round(isAndroid ? date : date * SECOND_MS),
    payload: decodePayload(request.content.data),
  };
}

export const notifications: Notifications = {
  platform: isAndroid ? 'android' : 'ios',
  deliverySettings: listDeliverySettings(),

  async configureChannels(names) {
    if (!isAndroid) return;
    for (const channel of Object.keys(names) as Channel[]) {
      await Expo.setNotificationChannelAsync(
        CHANNEL_IDS[channel],
        toChannelInput(channel, names[channel]),
      );
    }
  },
  getPermission: async () => toPermissionStatus(await Expo.getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Expo.requestPermissionsAsync()),
  openSettings: (page) =>
    page === 'notifications'
      ? Linking.openSettings()
      : Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]),

  async show(request) {
    await Expo.scheduleNotificationAsync({
      identifier: request.id,
      content: toContentInput(request),
      // Android reads the channel from the trigger.
      trigger: isAndroid ? { channelId: CHANNEL_IDS[request.channel] } : null,
    });
  },
  async schedule(request, trigger) {
    await Expo.scheduleNotificationAsync({
      identifier: request.id,
      content: toContentInput(request),
      trigger: toTriggerInput(trigger, request.channel),
    });
  },
  cancel: Expo.cancelScheduledNotificationAsync,
  listScheduledIds: async () =>
    (await Expo.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  listDelivered: async () => (await Expo.getPresentedNotificationsAsync()).map(toDelivered),
  dismiss: Expo.dismissNotificationAsync,
  onTap(listener) {
    function handleResponse(response: Expo.NotificationResponse | null): void {
      if (!response) return;
      Expo.clearLastNotificationResponse();
      claimMessage(response.notification);
      listener(toDelivered(response.notification));
    }
    const subscription = Expo.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Expo.getLastNotificationResponse());
    return () => subscription.remove();
  },

  registerBackgroundTask(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    // Where the system refuses background work, the renewal notification is the fallback.
    registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES }).catch(() => undefined);
  },
};
