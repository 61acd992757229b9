import type { LocalValue } from '../../data/local-values/local-values';

/** The instant until which a person's reminders, except medication, are held on this device. */
export const reminderHoldValue: LocalValue<number | null> = {
  key: 'remindersHeldUntil',
  defaultValue: null,
  isPerPerson: true,
};
