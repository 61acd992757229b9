import { listProperties, type Component } from './components';

export interface DateValue {
  /** The clock reading as written, counted in milliseconds as if it were UTC. */
  wallMs: number;
  isDate: boolean;
  /** `UTC`, a TZID, or null for a date or a floating time. */
  zoneName: string | null;
}

const DATE_VALUE = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?(Z)?$/i;

export function toWallDate(wallMs: number): string {
  return new Date(wallMs).toISOString().slice(0, 10);
}

/** Reads a DATE, a DATE-TIME or the start of a PERIOD. Throws a RangeError for anything else. */
export function parseDateValue(text: string, tzid?: string): DateValue {
  const [start = ''] = text.replace(/\s/g, '').split('/');
  const [, year, month, day, hour, minute = '00', second = '00', utcSuffix] =
    DATE_VALUE.exec(start) ?? [];
  const date = `${year}-${month}-${day}`;
  const wallMs = Date.parse(`${date}T${hour ?? '00'}:${minute}:${second}Z`);
  // `Date.parse` turns 30 February into a date in March.
  if (Number.isNaN(wallMs) || toWallDate(Date.parse(date)) !== date) {
    throw new RangeError('Value is not a valid DATE or DATE-TIME');
  }
  if (hour === undefined) return { wallMs, isDate: true, zoneName: null };
  return { wallMs, isDate: false, zoneName: utcSuffix ? 'UTC' : tzid?.trim() || null };
}

export function listDateValues(component: Component, name: string): DateValue[] {
  return listProperties(component, name).flatMap(({ values, parameters }) =>
    values.map((value) => parseDateValue(value, parameters.tzid)),
  );
}
