import type { Clock } from '@steady/domain/time/clock';

export interface FakeDeviceOptions {
  apiUrl: string;
  clock: Clock;
  platform: 'ios' | 'android';
}
