import type * as en from '../en/reminders';
import type { Translation } from '../translation';

export const reminders: Translation<typeof en.reminders> = {};
