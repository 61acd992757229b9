import type { Monitoring } from './types';

export const monitoring: Monitoring = {};
