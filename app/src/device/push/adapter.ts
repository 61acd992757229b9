import Constants from 'expo-constants';
import { getExpoPushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications';
import type { Push } from './types';

const easConfig = (Constants.easConfig ?? Constants.expoConfig?.extra?.eas) as
  { projectId?: string } | undefined;
const projectId = easConfig?.projectId;

export const push: Push = {
  getToken: async () => (projectId ? (await getExpoPushTokenAsync({ projectId })).data : null),
  async unregister() {
    if (projectId) await unregisterForNotificationsAsync();
  },
};
