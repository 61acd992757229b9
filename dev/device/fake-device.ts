import type { Device } from '@steady/app/device/device';
import { FakeCamera } from './fake-camera';
import { createFakeClipboard } from './fake-clipboard';
import { createFakeFiles } from './fake-files';
import { createFakeHaptics } from './fake-haptics';
import { createFakeLinks } from './fake-links';
import { createFakeLocation } from './fake-location';
import { createFakeMonitoring } from './fake-monitoring';
import { createFakeNotifications } from './fake-notifications';
import { createFakePhotos } from './fake-photos';
import { createFakePrinter } from './fake-printer';
import { createFakePush } from './fake-push';
import { createFakeSpeech } from './fake-speech';
import { createFakeSpeechRecognition } from './fake-speech-recognition';
import { createFakeWakeLock } from './fake-wake-lock';
import { createFakeSecrets } from './fake-secrets';
import { createFakeSystem } from './fake-system';
import { createNodeDatabases } from './node-databases';
import { createNodeNetwork } from './node-network';
import type { FakeDeviceOptions } from './options';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** A device for tests in Node: real SQLite and HTTP, and fakes that enforce a phone's limits. */
export function createFakeDevice(options: FakeDeviceOptions) {
  return {
    clock: options.clock,
    network: createNodeNetwork(options.apiUrl),
    databases: createNodeDatabases(),
    secrets: createFakeSecrets(),
    system: createFakeSystem(),
    Camera: FakeCamera,
    DateTimePicker: () => null,
    clipboard: createFakeClipboard(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    monitoring: createFakeMonitoring(),
    notifications: createFakeNotifications(options),
    photos: createFakePhotos(),
    printer: createFakePrinter(),
    push: createFakePush(),
    speech: createFakeSpeech(),
    speechRecognition: createFakeSpeechRecognition(),
    wakeLock: createFakeWakeLock(),
  } satisfies Device;
}
