// Other imports run on first use. These set up Fast Refresh and `import()` before any adapter runs.
import '@expo/metro-runtime';
import 'expo';
import { systemClock } from '@steady/domain/time/clock';
import { Camera } from './camera/adapter';
import { DateTimePicker } from './date-time-picker/adapter';
import type { Device } from './device';
import { createNetwork } from './network/adapter';
import { clipboard } from './clipboard/adapter';
import { databases } from './databases/adapter';
import { files } from './files/adapter';
import { haptics } from './haptics/adapter';
import { links } from './links/adapter';
import { location } from './location/adapter';
import type { Monitoring } from './monitoring/types';
import { notifications } from './notifications/adapter';
import { photos } from './photos/adapter';
import { printer } from './printer/adapter';
import { push } from './push/adapter';
import { secrets } from './secrets/adapter';
import { speech } from './speech/adapter';
import { speechRecognition } from './speech-recognition/adapter';
import { system } from './system/adapter';
import { wakeLock } from './wake-lock/adapter';

/** Only an entry point imports this: several adapters throw on import without their native module. */
export function createRealDevice(apiUrl: string, monitoring: Monitoring): Device {
  return {
    clock: systemClock,
    network: createNetwork(apiUrl),
    Camera,
    DateTimePicker,
    clipboard,
    databases,
    files,
    haptics,
    links,
    location,
    monitoring,
    notifications,
    photos,
    printer,
    push,
    secrets,
    speech,
    speechRecognition,
    system,
    wakeLock,
  };
}
