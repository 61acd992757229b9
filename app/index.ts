import { startApp } from './src/start-app';
import { getApiUrl } from './src/device/network/api-url';
import { createRealDevice } from './src/device/real-device';

startApp({
  device: createRealDevice(getApiUrl(), process.env.EXPO_PUBLIC_SENTRY_DSN ?? null),
  createBilling: null,
});
