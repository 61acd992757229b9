import { startApp } from '@steady/app/start-app';
import { createRealDevice } from '@steady/app/device/real-device';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { createLocalBilling } from './local-billing';

/** The API runs on the machine that served this bundle. An exported bundle shares its port too. */
function getDevApiUrl(): string {
  const url = new URL(
    Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
  );
  url.port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? url.port;
  return url.origin;
}

// A journey sets this global to the address of its own collector.
const { DEV_SENTRY_DSN = null } = globalThis as { DEV_SENTRY_DSN?: string };

// A journey navigates through this global to avoid a page load.
Object.assign(globalThis, { DEV_ROUTER: router });

const device = createRealDevice(process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl(), DEV_SENTRY_DSN);
startApp({ device, createBilling: createLocalBilling(device.network) });
