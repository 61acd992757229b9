import type { LocalValue } from '../../data/local-values/local-values';

interface ReminderStatus {
  hasReminders: boolean;
  hasFailed: boolean;
  renewAt: number | null;
}

/** The outcome of the latest update. */
export const reminderStatusValue: LocalValue<ReminderStatus> = {
  key: 'reminderStatus',
  defaultValue: { hasReminders: false, hasFailed: false, renewAt: null },
  isMemoryOnly: true,
};
