import type { Monitoring } from '@steady/app/device/monitoring/types';

export function createFakeMonitoring() {
  return {} satisfies Monitoring;
}
