import type { Links } from '@steady/app/device/links/types';

export function createFakeLinks() {
  const state = {
    openedUrls: [] as string[],
    /** False is a tablet, which has no app for `tel:` and `sms:`. */
    hasTelephony: true,
  };

  function openUrl(url: string): Promise<void> {
    if (!state.hasTelephony && /^(tel|sms):/.test(url)) {
      return Promise.reject(new Error(`Unable to open URL: ${url}`));
    }
    state.openedUrls.push(url);
    return Promise.resolve();
  }

  return Object.assign(state, {
    openUrl,
    composeTextMessage: (phoneNumber, body) =>
      openUrl(`sms:${phoneNumber}?body=${encodeURIComponent(body)}`),
    openSettings: () => openUrl('app-settings:'),
  } satisfies Links);
}
