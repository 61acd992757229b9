import type { ScreenWakeLock } from './types';

export const wakeLock: ScreenWakeLock = {};
