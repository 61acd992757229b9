/**
 * The Android channel of each kind of notification; remote pushes name them too. A channel's sound
 * and importance are fixed once it exists, so changing either needs a new id.
 */
export const CHANNEL_IDS = {
  reminders: 'reminders-sound-1',
  quietReminders: 'reminders-quiet-1',
  alerts: 'alerts-1',
  updates: 'updates-1',
};
export type Channel = keyof typeof CHANNEL_IDS;

export function isAudibleChannel(channel: Channel): boolean {
  return channel === 'reminders' || channel === 'alerts';
}
