export const MAX_CALENDAR_MEGABYTES = 10;
export const MAX_CALENDAR_BYTES = MAX_CALENDAR_MEGABYTES * 1024 * 1024;
/** Counts every repeat inside the period that is read. */
export const MAX_OCCURRENCE_COUNT = 25_000;

export type CalendarErrorReason = 'notCalendar' | 'truncated' | 'tooLarge' | 'tooManyOccurrences';

/** The whole file is refused. The message holds no text from the file. */
export class CalendarError extends Error {
  override name = 'CalendarError';
  readonly reason: CalendarErrorReason;

  constructor(reason: CalendarErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function createOccurrenceLimitError(): CalendarError {
  return new CalendarError(
    'tooManyOccurrences',
    `Occurrence count exceeds ${MAX_OCCURRENCE_COUNT}`,
  );
}
