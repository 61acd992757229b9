import type { Links } from './types';

function openUrl(url: string): Promise<void> {
  // A tel: or sms: link in a new tab would leave that tab open and blank.
  window.open(url, /^https?:/.test(url) ? '_blank' : '_self', 'noreferrer');
  return Promise.resolve();
}

export const links: Links = {
  openUrl,
  // iOS reads the body after "&" and Android after "?"; both accept "?&".
  composeTextMessage: (phoneNumber, body) =>
    openUrl(`sms:${phoneNumber}?&body=${encodeURIComponent(body)}`),
  openSettings: null,
};
