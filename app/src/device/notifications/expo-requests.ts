import { CHANNEL_IDS, isAudibleChannel, type Channel } from '@steady/domain/alerts/channels';
import type { Trigger } from '@steady/domain/reminders/trigger';
import { getMinuteOfDay } from '@steady/domain/time/wall-time';
import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  type NotificationChannelInput,
  type NotificationContentInput,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { encodePayload } from './payload-encoding';
import type { NotificationRequest } from './types';

export function toChannelInput(channel: Channel, name: string): NotificationChannelInput {
  const isAudible = isAudibleChannel(channel);
  return {
    name,
    importance: channel === 'updates' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    enableVibrate: isAudible,
    // An omitted `sound` is the default sound, and null is silence.
    ...(!isAudible && { sound: null }),
  };
}

export function toContentInput(request: NotificationRequest): NotificationContentInput {
  return {
    title: request.title,
    body: request.body,
    data: encodePayload(request.payload),
    sound: isAudibleChannel(request.channel),
    // On Android, content with neither a sound nor a vibration pattern is posted as silent, which
    // has no banner. This pattern does not vibrate.
    ...(request.channel === 'quietReminders' && { vibrate: [0] }),
    interruptionLevel: request.isTimeSensitive ? 'timeSensitive' : 'active',
  };
}

export function toTriggerInput(
  trigger: Trigger,
  channel: Channel,
): SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = SchedulableTriggerInputTypes;
  const channelId = CHANNEL_IDS[channel];
  if (trigger.type === 'date') return { type: DATE, date: trigger.at, channelId };

  const minuteOfDay = getMinuteOfDay(trigger.time);
  const fields = { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60, channelId };
  // expo-notifications counts weekdays from Sunday = 1.
  return trigger.type === 'daily'
    ? { type: DAILY, ...fields }
    : { type: WEEKLY, weekday: trigger.weekday + 1, ...fields };
}
