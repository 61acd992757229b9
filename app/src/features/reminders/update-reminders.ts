import { MIN_LEAD_TIME_MS } from '@steady/domain/reminders/trigger';
import type { Reminder } from '@steady/domain/reminders/reminder';
import { reminderPayloadSchema, resolveTargets } from '@steady/domain/reminders/reminder-payload';
import { hasAccountRecords } from '../../data/session/data-loss';
import type { Workspace } from '../../data/session/workspace';
import type { Device } from '../../device/device';
import { buildRequests } from './build-requests';
import { configureChannels } from './configure-channels';
import { reminderStatusValue } from './reminder-status';
import {
  applyRequests,
  enqueueOperation,
  UPDATE_SCOPES,
  type UpdateScope,
} from './system-requests';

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
