import { sharedSystem } from './shared';
import type { System } from './types';

/** Edge's user agent also names Chrome, and Chrome's names Safari, so the order matters. */
const BROWSER_TOKENS = { Edge: 'Edg/', Firefox: 'Firefox/', Chrome: 'Chrome/', Safari: 'Safari/' };
const ISO_MONDAY = 1;

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export const system: System = {
  ...sharedSystem,
  createId: () => crypto.randomUUID(),
  deviceName:
    Object.entries(BROWSER_TOKENS).find(([, token]) => navigator.userAgent.includes(token))?.[0] ??
    'Web',

  // A browser has no clock or week setting; both follow its locale.
  getLocaleSettings() {
    const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
    const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions();
    return {
      ...sharedSystem.getLocaleSettings(),
      uses24HourClock: !hour12,
      firstWeekday: (locale.getWeekInfo?.().firstDay ?? ISO_MONDAY) % 7,
    };
  },

  setInterfaceLanguage(language) {
    document.documentElement.lang = language;
  },
};
