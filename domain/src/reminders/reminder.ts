import * as z from 'zod';
import { idSchema } from '../fields';

/** In order of priority. */
export const REMINDER_KINDS = ['dose', 'appointment', 'step'] as const;

export const reminderTargetSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  /** The medication, appointment or routine. */
  recordId: idSchema,
  /** The dose time or step. An appointment repeats its `recordId`. */
  slotId: idSchema,
});

/** One unmarked occurrence to remind its owner of. */
export interface Reminder extends z.infer<typeof reminderTargetSchema> {
  ownerId: string;
  /** The date that the occurrence belongs to, which a night shift or a snooze can leave behind. */
  date: string;
  /** The wall time that the text names. Null for an all-day appointment. */
  time: string | null;
  /** Null if it must stay off the lock screen. */
  name: string | null;
  fireAt: number;
  /** A reminder that is held past this instant is dropped. */
  expiresAt: number;
}

export function getKindPriority({ kind }: Pick<Reminder, 'kind'>): number {
  return REMINDER_KINDS.indexOf(kind);
}

/** Moves every reminder but medication to `heldUntil`, if it still applies then. */
export function applyHold(reminders: Reminder[], heldUntil: number | null): Reminder[] {
  return reminders.flatMap((reminder) => {
    if (heldUntil === null || reminder.kind === 'dose' || reminder.fireAt >= heldUntil) {
      return reminder;
    }
    return reminder.expiresAt >= heldUntil ? { ...reminder, fireAt: heldUntil } : [];
  });
}
