import { MIN_LEAD_TIME_MS, type Trigger } from '@steady/domain/reminders/trigger';
import type { Device } from '../../device/device';
import type { NotificationRequest } from '../../device/notifications/types';

export const REMINDER_ID_PREFIX = 'reminder.';

export interface ScheduleRequest {
  request: NotificationRequest;
  trigger: Trigger;
  isDue: boolean;
}

/**
 * Each includes the one before. `all` also schedules the requests that the system lists, because
 * their alarms may have been removed. `launch` follows any force-stop, so it includes the due ones too.
 */
export const UPDATE_SCOPES = ['changes', 'all', 'launch'] as const;
export type UpdateScope = (typeof UPDATE_SCOPES)[number];

async function scheduleRequest(
  { notifications, clock }: Device,
  { request, trigger }: ScheduleRequest,
) {
  if (trigger.type !== 'date') return notifications.schedule(request, trigger);
  const now = clock.now();
  if (trigger.at <= now) return;
  await notifications.schedule(request, {
    type: 'date',
    at: Math.max(trigger.at, now + MIN_LEAD_TIME_MS),
  });
}

function needsRescheduling(
  { request, trigger, isDue }: ScheduleRequest,
  scope: UpdateScope,
): boolean {
  const isRepeating = trigger.type !== 'date';
  if (isDue) return isRepeating && scope === 'launch';
  // A late Android alarm can outlive its dose's mark. Scheduling it again moves it to the next dose.
  return scope !== 'changes' || (isRepeating && request.isTimeSensitive);
}

/** One request that the system refuses blocks no other. Resolves to the count of those refused. */
export async function applyRequests(
  device: Device,
  requests: ScheduleRequest[],
  scope: UpdateScope,
) {
  const { notifications } = device;
  const scheduledIds = await notifications.listScheduledIds();
  const plannedIds = new Set(requests.map(({ request }) => request.id));
  const cancellations = await Promise.allSettled(
    scheduledIds
      .filter((id) => id.startsWith(REMINDER_ID_PREFIX) && !plannedIds.has(id))
      .map((id) => notifications.cancel(id)),
  );
  const additions = await Promise.allSettled(
    requests
      .filter((item) => !scheduledIds.includes(item.request.id) || needsRescheduling(item, scope))
      .map((request) => scheduleRequest(device, request)),
  );
  return [...cancellations, ...additions].filter(({ status }) => status === 'rejected').length;
}

const lastOperationByDevice = new WeakMap<Device, Promise<void>>();

/** Screens, the background task and sign-out share one list of requests, so they run serially. */
export function enqueueOperation(device: Device, operation: () => Promise<void>): Promise<void> {
  const result = (lastOperationByDevice.get(device) ?? Promise.resolve()).then(
    operation,
    operation,
  );
  lastOperationByDevice.set(device, result);
  return result;
}

export function clearNotifications(device: Device): Promise<void> {
  return enqueueOperation(device, async () => {
    await applyRequests(device, [], 'changes');
    for (const { id } of await device.notifications.listDelivered()) {
      await device.notifications.dismiss(id);
    }
  });
}
