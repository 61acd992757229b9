import * as z from 'zod';
import { idSchema, localDateSchema, wallTimeSchema } from '../fields';
import { MINUTE_MS } from '../time/clock';
import { addDays, countDaysBetween } from '../time/local-date';
import { getLocalDate, getWallTime } from '../time/zone';
import type { PlannedNotification } from './build-triggers';
import { reminderTargetSchema, type Reminder } from './reminder';

/** What a scheduled notification carries. The system stores it unencrypted, so it holds ids only. */
export const reminderPayloadSchema = z.object({
  ownerId: idSchema,
  /** The date of the firing. Null for a repeating trigger. */
  date: localDateSchema.nullable(),
  time: wallTimeSchema,
  /** `dayOffset` counts from the occurrence's date to the date of the firing. */
  targets: z.array(reminderTargetSchema.extend({ dayOffset: z.int() })),
});
export type ReminderPayload = z.infer<typeof reminderPayloadSchema>;

export type DatedTarget = Pick<Reminder, 'kind' | 'recordId' | 'slotId' | 'date'>;

export function buildReminderPayload(notification: PlannedNotification): ReminderPayload {
  const { reminders, trigger, time } = notification;
  return {
    ownerId: reminders[0].ownerId,
    date: trigger.type === 'date' ? notification.date : null,
    time,
    targets: reminders.map(({ kind, recordId, slotId, date }) => ({
      kind,
      recordId,
      slotId,
      dayOffset: countDaysBetween(date, notification.date),
    })),
  };
}

/** The last date on which `time` had come: a delivery can be seconds early, or late past midnight. */
function inferFiringDate(time: string, deliveredAt: number, zone: string): string {
  const instant = deliveredAt + MINUTE_MS;
  return addDays(getLocalDate(instant, zone), getWallTime(instant, zone) >= time ? 0 : -1);
}

/** The occurrences that a delivered notification is about, however much later it is read. */
export function resolveTargets(
  payload: ReminderPayload,
  deliveredAt: number,
  zone: string,
): DatedTarget[] {
  const firingDate = payload.date ?? inferFiringDate(payload.time, deliveredAt, zone);
  return payload.targets.map(({ dayOffset, ...target }) => ({
    ...target,
    date: addDays(firingDate, -dayOffset),
  }));
}
