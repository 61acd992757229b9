import { startApp } from '@steady/app/start-app';
import { createSessionManager } from '@steady/app/data/session/session-manager';
import { createRealDevice } from '@steady/app/device/real-device';
import type { SessionGrant } from '@steady/domain/api/accounts';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { createFakeMonitoring } from '../device/fake-monitoring';
import { createLocalBilling } from './local-billing';

/** The API runs on the machine that served this bundle. An exported bundle shares its port too. */
function getDevApiUrl(): string {
  const url = new URL(
    Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
  );
  url.port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? url.port;
  return url.origin;
}

// A journey sets this global to start with a session.
const { DEV_SESSION_GRANT } = globalThis as { DEV_SESSION_GRANT?: SessionGrant };

const device = createRealDevice(
  process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl(),
  createFakeMonitoring(),
);
const sessionManager = createSessionManager(device);
const dependencies = { device, sessionManager, createBilling: createLocalBilling(device.network) };

// A journey navigates and changes account through these globals, to avoid a page load.
Object.assign(globalThis, { DEV_ROUTER: router, DEV_SESSION_MANAGER: sessionManager });

if (DEV_SESSION_GRANT) {
  void sessionManager.startSession(DEV_SESSION_GRANT).then(() => startApp(dependencies));
} else {
  startApp(dependencies);
}
