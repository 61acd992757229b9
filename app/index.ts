import { startApp } from './src/start-app';
import { getApiUrl } from './src/device/network/api-url';
import { createRealDevice } from './src/device/real-device';

startApp({ device: createRealDevice(getApiUrl()), createBilling: null });
