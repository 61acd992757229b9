import Constants from 'expo-constants';
import {
  getExpoPushTokenAsync,
  setAutoServerRegistrationEnabledAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Push } from './types';

const easConfig = (Constants.easConfig ?? Constants.expoConfig?.extra?.eas) as
  { projectId?: string } | undefined;
const projectId = easConfig?.projectId;

export const push: Push = {
  getToken: async () => (projectId ? (await getExpoPushTokenAsync({ projectId })).data : null),
  async unregister() {
    if (!projectId) return;
    // FCM replaces a deleted token, and auto-registration would bind the new one to the same Expo
    // token. On iOS this call rejects: it passes null to a non-optional native parameter.
    if (Platform.OS === 'android') await setAutoServerRegistrationEnabledAsync(false);
    await unregisterForNotificationsAsync();
  },
};
