import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { Secrets } from './types';

/** Background tasks read these while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall and this file does not, so old secrets go unread. */
function getInstallationId(): string {
  const file = new File(Paths.document, 'installation-id');
  if (!file.exists) file.write(randomUUID());
  return file.textSync();
}

export const secrets: Secrets = {
  get: async (name) => SecureStore.getItemAsync(`${getInstallationId()}.${name}`, OPTIONS),
  set: async (name, value) =>
    SecureStore.setItemAsync(`${getInstallationId()}.${name}`, value, OPTIONS),
};
