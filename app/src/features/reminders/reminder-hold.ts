import type { LocalValue } from '../../data/local-values/local-values';

/** The instant until which every reminder but medication is held on this device. */
export const reminderHoldValue: LocalValue<number | null> = {
  key: 'remindersHeldUntil',
  defaultValue: null,
};
