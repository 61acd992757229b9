import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { sharedSystem } from './shared';
import type { System } from './types';

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const system: System = {
  ...sharedSystem,
  createId: randomUUID,
  deviceName: getDeviceName(),
  // A phone has no app-wide setting; each text carries `accessibilityLanguage` instead.
  setInterfaceLanguage: () => undefined,
};
