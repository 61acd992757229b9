import type { RecordRange } from '../records/range';
import type { RecordReader } from '../records/reader';
import type { RecordOf } from '../records/record';
import { MINUTE_MS } from '../time/clock';
import { addDays } from '../time/local-date';
import { getLocalDate } from '../time/zone';

export type Appointment = RecordOf<'appointment'>;
export type AppointmentTiming = Pick<Appointment, 'date' | 'start' | 'durationMin'>;

const DEFAULT_DURATION_MIN = 60;
export const DEFAULT_REMINDER_MIN = 60;
/** The stored date is from the zone in which it was saved, which can be 26 hours from another. */
const ZONE_MARGIN_DAYS = 2;
export const APPOINTMENT_PAGE_SIZE = 200;

/** A timed appointment is an instant, so after travel its date can differ from the stored one. */
export function getAppointmentDate({ date, start }: AppointmentTiming, zone: string): string {
  return start === null ? date : getLocalDate(start, zone);
}

function hasEnded({ date, start, durationMin }: AppointmentTiming, now: number, today: string) {
  if (start === null) return date < today;
  return start + (durationMin ?? DEFAULT_DURATION_MIN) * MINUTE_MS < now;
}

/** Both lists keep the order of `appointments`. */
export function splitAppointments(appointments: Appointment[], now: number, today: string) {
  return {
    upcoming: appointments.filter((appointment) => !hasEnded(appointment, now, today)),
    past: appointments.filter((appointment) => hasEnded(appointment, now, today)),
  };
}

/** Each range starts near `today`, and they overlap. Pass its records to `splitAppointments`. */
export function getAppointmentRanges(today: string): Record<'upcoming' | 'past', RecordRange> {
  return {
    upcoming: { from: addDays(today, -ZONE_MARGIN_DAYS) },
    past: { before: addDays(today, ZONE_MARGIN_DAYS + 1), order: 'desc' },
  };
}

/** The first appointments that can be upcoming on `today`. Pass them to `splitAppointments`. */
export function loadNextAppointments(reader: RecordReader, today: string): Promise<Appointment[]> {
  return reader.list('appointment', {
    ...getAppointmentRanges(today).upcoming,
    limit: APPOINTMENT_PAGE_SIZE,
  });
}

/** `appointment` and the later occurrences of the calendar event that it was imported from. */
export async function loadRestOfSeries(
  reader: RecordReader,
  appointment: Appointment,
): Promise<Appointment[]> {
  if (appointment.seriesId === null) return [appointment];
  const appointments = await reader.list('appointment', { from: appointment.date });
  return appointments.filter(({ seriesId }) => seriesId === appointment.seriesId);
}
