import type { Clock } from '@steady/domain/time/clock';
import type { ComponentType } from 'react';
import type { CameraProps } from './camera/types';
import type { DateTimePickerProps } from './date-time-picker/types';
import type { Network } from './network/types';
import type { DeviceClipboard } from './clipboard/types';
import type { Databases } from './databases/types';
import type { Files } from './files/types';
import type { Haptics } from './haptics/types';
import type { Links } from './links/types';
import type { DeviceLocation } from './location/types';
import type { Monitoring } from './monitoring/types';
import type { Notifications } from './notifications/types';
import type { Photos } from './photos/types';
import type { Printer } from './printer/types';
import type { Push } from './push/types';
import type { Secrets } from './secrets/types';
import type { Speech } from './speech/types';
import type { SpeechRecognizer } from './speech-recognition/types';
import type { System } from './system/types';
import type { ScreenWakeLock } from './wake-lock/types';

/** Every capability that the app takes from the phone or browser. An entry point injects it. */
export interface Device {
  clock: Clock;
  network: Network;
  Camera: ComponentType<CameraProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  clipboard: DeviceClipboard;
  databases: Databases;
  files: Files;
  haptics: Haptics;
  links: Links;
  location: DeviceLocation;
  monitoring: Monitoring;
  notifications: Notifications;
  photos: Photos;
  printer: Printer;
  push: Push;
  secrets: Secrets;
  speech: Speech;
  speechRecognition: SpeechRecognizer;
  system: System;
  wakeLock: ScreenWakeLock;
}
