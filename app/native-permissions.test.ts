import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import spanish from './locales/es.json';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './scripts/export-web';

const output = execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
  {
    cwd: import.meta.dirname,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  },
);
const { ios, android } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

// The development client adds the local-network text, and removes it from release builds.
const iosPermissions = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
  .sort();

test('iOS asks for only the permissions that features need', () => {
  expect(iosPermissions).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]);
});

test('each iOS permission has Spanish text', () => {
  expect(Object.keys(spanish.ios).sort()).toEqual(iosPermissions);
});

test('iOS runs in the background only for location and the reminder task', () => {
  expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
});

test('iOS refuses unencrypted connections', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('Android asks for only the permissions that features need', () => {
  const names = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android backups are off, because they would hold scheduled reminder text', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
