import * as z from 'zod';
import { APPOINTMENT_LIMITS, healthEntities } from '../entities/health';
import type { EntityInput } from '../entities/registry';
import { defineText, wallTimeSchema } from '../fields';
import { getWallTime, resolveWallTime } from '../time/zone';
import { DEFAULT_REMINDER_MIN, getAppointmentDate, type Appointment } from './appointments';

export type AppointmentFormValues = ReturnType<typeof toAppointmentFormValues>;

export function toAppointmentFormValues(stored: Appointment | null, today: string, zone: string) {
  return {
    title: stored?.title ?? '',
    date: stored ? getAppointmentDate(stored, zone) : today,
    isAllDay: stored?.start === null,
    time: stored?.start ? getWallTime(stored.start, zone) : '',
    place: stored?.place ?? '',
    notes: stored?.notes ?? '',
    reminderMin: stored ? stored.reminderMin : DEFAULT_REMINDER_MIN,
    steps: stored?.steps ?? [],
    questions: stored?.questions ?? [],
    onlyMe: stored?.onlyMe ?? false,
  };
}

const { title, date, place, notes, reminderMin, steps, questions, onlyMe } =
  healthEntities.appointment.schema.shape;

const filledItemsSchema = z
  .array(defineText(APPOINTMENT_LIMITS.listItem))
  .transform((items) => items.filter(Boolean));

const visibleFieldsSchema = z.object({
  title,
  // An instant cannot be negative.
  date: date.refine((value) => value > '1971', {
    params: { messageKey: 'health.appointment.tooEarly' },
  }),
  time: wallTimeSchema.nullable(),
  place,
  notes,
  reminderMin,
  steps: filledItemsSchema.pipe(steps.unwrap()),
  questions: filledItemsSchema.pipe(questions.unwrap()),
  onlyMe,
});

export const appointmentFormSchema = z
  .custom<AppointmentFormValues>()
  .transform<z.input<typeof visibleFieldsSchema>>((values) => ({
    ...values,
    time: values.isAllDay ? null : values.time,
  }))
  .pipe(visibleFieldsSchema);

export type AppointmentFormOutput = z.output<typeof appointmentFormSchema>;

export function buildAppointment(
  { time, ...fields }: AppointmentFormOutput,
  zone: string,
): EntityInput<'appointment'> {
  return { ...fields, start: time === null ? null : resolveWallTime(fields.date, time, zone) };
}
