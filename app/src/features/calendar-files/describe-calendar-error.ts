import {
  CalendarError,
  MAX_CALENDAR_MEGABYTES,
  MAX_OCCURRENCE_COUNT,
} from '@steady/domain/calendar/limits';
import type { TFunction } from 'i18next';
import { FileTooLargeError } from '../../device/files/types';
import { describeError } from '../../i18n/describe-error';

export const CALENDAR_LIMITS = {
  megabytes: MAX_CALENDAR_MEGABYTES,
  maxCount: MAX_OCCURRENCE_COUNT,
};

export function describeCalendarError(error: unknown, t: TFunction): string {
  if (error instanceof FileTooLargeError)
    return t('calendarFiles.errors.tooLarge', CALENDAR_LIMITS);
  if (error instanceof CalendarError)
    return t(`calendarFiles.errors.${error.reason}`, CALENDAR_LIMITS);
  return describeError(error, t);
}
