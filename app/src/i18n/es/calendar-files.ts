import type * as en from '../en/calendar-files';
import type { Translation } from '../translation';

export const calendarFiles: Translation<typeof en.calendarFiles> = {};
