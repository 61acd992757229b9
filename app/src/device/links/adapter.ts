import { Linking, Platform } from 'react-native';
import type { Links } from './types';

const BODY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

/** Does not ask `canOpenURL` first: it answers false for schemes that the manifest does not list. */
async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const links: Links = {
  openUrl,
  composeTextMessage: (phoneNumber, body) =>
    openUrl(`sms:${phoneNumber}${BODY_SEPARATOR}body=${encodeURIComponent(body)}`),
  openSettings: () => Linking.openSettings(),
};
