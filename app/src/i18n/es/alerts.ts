import type * as en from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof en.alerts> = {};

export const alertsErrors: Translation<typeof en.alertsErrors> = {};
