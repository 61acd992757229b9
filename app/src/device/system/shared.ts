import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { System } from './types';

export const sharedSystem: Pick<
  System,
  'createId' | 'getLocaleSettings' | 'isInBackground' | 'onResume'
> = {
  createId: randomUUID,

  getLocaleSettings() {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode: locales[0].regionCode,
      zone: calendar.timeZone ?? 'UTC',
      uses24HourClock: calendar.uses24hourClock ?? true,
      // expo-localization counts from Sunday = 1.
      firstWeekday: (calendar.firstWeekday ?? 2) - 1,
    };
  },

  isInBackground: () => AppState.currentState === 'background',

  onResume(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
