import type { Notifications } from './types';

export const notifications: Notifications = {};
