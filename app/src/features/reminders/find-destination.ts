import { messagePayloadSchema } from '@steady/domain/alerts/message-payload';
import {
  reminderPayloadSchema,
  resolveTargets,
  type DatedTarget,
} from '@steady/domain/reminders/reminder-payload';
import { buildOccurrenceId } from '@steady/domain/schedule/occurrence';
import { getLocalDate } from '@steady/domain/time/zone';
import type { DeliveredNotification } from '../../device/notifications/types';
import type { Destination } from '../family/destination';

function getTargetPath({ kind, recordId, slotId, date }: DatedTarget): string {
  switch (kind) {
    case 'dose':
      return `/health/doses/${buildOccurrenceId(slotId, date)}?date=${date}`;
    case 'appointment':
      return `/health/appointments/${recordId}`;
    case 'step':
      return `/follow/${recordId}?date=${date}&stepId=${slotId}`;
  }
}

export function findDestination(
  { payload, deliveredAt }: DeliveredNotification,
  now: number,
  zone: string,
): Destination | null {
  const message = messagePayloadSchema.safeParse(payload).data;
  if (message) return { viewerId: message.receiverId, path: message.path };

  const reminder = reminderPayloadSchema.safeParse(payload).data;
  const [first, ...others] = reminder ? resolveTargets(reminder, deliveredAt, zone) : [];
  if (!reminder || !first) return null;
  // Opening one of two doses would hide the other.
  const opensToday =
    others.length > 0 && getLocalDate(deliveredAt, zone) === getLocalDate(now, zone);
  return { viewerId: reminder.ownerId, path: opensToday ? '/today' : getTargetPath(first) };
}
