import { startApp } from './src/start-app';
import { createMonitoring } from './src/device/monitoring/adapter';
import { getApiUrl } from './src/device/network/api-url';
import { createRealDevice } from './src/device/real-device';

startApp({
  device: createRealDevice(
    getApiUrl(),
    createMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN ?? null),
  ),
  createBilling: null,
});
