import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { System } from './types';

/** On Xiaomi phones the region is an unchecked vendor property, and Intl throws on a malformed one. */
const REGION_CODE = /^([A-Z]{2}|\d{3})$/;

export const sharedSystem: Pick<System, 'getLocaleSettings' | 'isInBackground' | 'onResume'> = {
  getLocaleSettings() {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode: locales[0].regionCode?.match(REGION_CODE)?.[0] ?? null,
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
