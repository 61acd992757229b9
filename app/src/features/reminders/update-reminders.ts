import { MIN_LEAD_TIME_MS } from '@steady/domain/reminders/build-triggers';
import type { Reminder } from '@steady/domain/reminders/reminder';
import { reminderPayloadSchema, resolveTargets } from '@steady/domain/reminders/reminder-payload';
import { hasAccountRecords } from '../../data/session/data-loss';
import type { Workspace } from '../../data/session/workspace';
import type { Device } from '../../device/device';
import { buildRequests, REMINDER_ID_PREFIX, type ScheduleRequest } from './build-requests';
import { configureChannels } from './configure-channels';
import { reminderStatusValue } from './reminder-status';

/**
 * Each includes the one before. `all` also schedules the requests that the system lists, because
 * their alarms may have been removed. `launch` follows any force-stop, so it includes the due ones too.
 */
const UPDATE_SCOPES = ['changes', 'all', 'launch'] as const;
type UpdateScope = (typeof UPDATE_SCOPES)[number];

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
async function applyRequests(device: Device, requests: ScheduleRequest[], scope: UpdateScope) {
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

/** Removes each shown reminder whose headline is marked, snoozed, moved or deleted. */
async function dismissSettled({ notifications, clock, system }: Device, reminders: Reminder[]) {
  const { zone } = system.getLocaleSettings();
  const outstanding = reminders.filter(({ fireAt }) => fireAt < clock.now() + MIN_LEAD_TIME_MS);

  for (const delivered of await notifications.listDelivered()) {
    const payload = reminderPayloadSchema.safeParse(delivered.payload).data;
    if (!payload) continue;
    const isOutstanding = resolveTargets(payload, delivered.deliveredAt, zone)
      .filter(({ kind }) => kind === payload.targets[0]?.kind)
      .some((target) =>
        outstanding.some(
          ({ ownerId, slotId, date }) =>
            ownerId === payload.ownerId && slotId === target.slotId && date === target.date,
        ),
      );
    if (!isOutstanding) await notifications.dismiss(delivered.id);
  }
}

async function runUpdate(workspace: Workspace, device: Device, scope: UpdateScope): Promise<void> {
  const { account, database, localValues } = workspace;
  try {
    if (scope !== 'changes') await configureChannels(workspace, device);
    // After a lost database, the system's requests are the only copy of the schedule.
    if (account && !(await hasAccountRecords(database.execute, account.id))) return;
    const { requests, reminders, renewAt } = await buildRequests(workspace, device);
    const failureCount = await applyRequests(device, requests, scope);
    await dismissSettled(device, reminders);
    await localValues.set(reminderStatusValue, {
      hasReminders: requests.length > 0,
      hasFailed: failureCount > 0,
      renewAt,
    });
  } catch {
    // A failed read leaves what the system already holds in place.
    await localValues.set(reminderStatusValue, {
      ...localValues.get(reminderStatusValue),
      hasFailed: true,
    });
  }
}

const lastOperationByDevice = new WeakMap<Device, Promise<void>>();

/** Screens, the background task and sign-out share one list of requests, so they run serially. */
function enqueueOperation(device: Device, operation: () => Promise<void>): Promise<void> {
  const result = (lastOperationByDevice.get(device) ?? Promise.resolve()).then(
    operation,
    operation,
  );
  lastOperationByDevice.set(device, result);
  return result;
}

/**
 * Returns the function that makes the system's requests match the records. Calls made while one
 * is waiting share its run. It never rejects: a failure goes to `reminderStatusValue`.
 */
export function createReminderUpdater(workspace: Workspace, device: Device) {
  let waitingRun: Promise<void> | null = null;
  let waitingScope: UpdateScope = 'all';

  return function updateReminders(scope: UpdateScope): Promise<void> {
    if (UPDATE_SCOPES.indexOf(scope) > UPDATE_SCOPES.indexOf(waitingScope)) waitingScope = scope;
    waitingRun ??= enqueueOperation(device, () => {
      const runScope = waitingScope;
      waitingRun = null;
      waitingScope = 'changes';
      return runUpdate(workspace, device, runScope);
    });
    return waitingRun;
  };
}

export function clearNotifications(device: Device): Promise<void> {
  return enqueueOperation(device, async () => {
    await applyRequests(device, [], 'changes');
    for (const { id } of await device.notifications.listDelivered()) {
      await device.notifications.dismiss(id);
    }
  });
}
