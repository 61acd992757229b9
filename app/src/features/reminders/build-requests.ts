import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { SINGLETON_ID } from '@steady/domain/entities/define-entity';
import type { PlannedNotification, PlanWindow } from '@steady/domain/reminders/build-triggers';
import { loadReminders } from '@steady/domain/reminders/load-reminders';
import { getPlanWindow, planReminders } from '@steady/domain/reminders/plan-reminders';
import { applyHold } from '@steady/domain/reminders/reminder';
import { buildReminderPayload } from '@steady/domain/reminders/reminder-payload';
import type { Workspace } from '../../data/session/workspace';
import { getDefaultPreferences } from '../../data/subject/default-preferences';
import type { Device } from '../../device/device';
import type { NotificationRequest } from '../../device/notifications/types';
import { createFormatter } from '../../i18n/formatter';
import { loadI18n } from '../../i18n/i18n';
import { describeReminders } from './describe-reminders';
import { reminderHoldValue } from './reminder-hold';
import { REMINDER_ID_PREFIX, type ScheduleRequest } from './system-requests';

type Owner = Awaited<ReturnType<typeof loadOwner>>;

async function loadOwner(
  workspace: Workspace,
  { system }: Device,
  ownerId: string,
  window: PlanWindow,
) {
  const reader = workspace.records.createReader(ownerId);
  const preferences =
    (await reader.get('preferences', SINGLETON_ID)) ?? getDefaultPreferences(system);
  const i18n = await loadI18n(preferences.language);
  return {
    ownerId,
    schedule: await loadReminders(reader, { ownerId, preferences, window }),
    channel: preferences.sound ? ('reminders' as const) : ('quietReminders' as const),
    zone: window.zone,
    t: i18n.t,
    formatter: createFormatter(i18n, system.getLocaleSettings()),
    ownerName: workspace.listOwnerIds().length > 1 ? preferences.displayName : null,
  };
}

/**
 * The id derives from all the rest, so the system's list of ids shows which requests are current.
 * That includes `zone`, because Android fixes a repeating trigger's next instant when it is set.
 */
function toScheduleRequest(
  content: Omit<NotificationRequest, 'id'>,
  { trigger, isDue }: Omit<ScheduleRequest, 'request'>,
  zone: string,
): ScheduleRequest {
  const digest = bytesToHex(sha256(utf8ToBytes(JSON.stringify([content, trigger, zone]))));
  return { request: { ...content, id: REMINDER_ID_PREFIX + digest }, trigger, isDue };
}

function buildReminderRequest(notification: PlannedNotification, owner: Owner): ScheduleRequest {
  const content = {
    ...describeReminders(notification.reminders, owner),
    channel: owner.channel,
    isTimeSensitive: notification.reminders[0].kind === 'dose',
    payload: buildReminderPayload(notification),
  };
  return toScheduleRequest(content, notification, owner.zone);
}

function buildRenewalRequest(at: number, { t, channel, zone }: Owner): ScheduleRequest {
  const content = {
    title: t('reminders.text.renewalTitle'),
    body: t('reminders.text.renewalBody'),
    channel,
    isTimeSensitive: true,
    payload: {},
  };
  return toScheduleRequest(content, { trigger: { type: 'date', at }, isDue: false }, zone);
}

/** What the system should hold for everyone on the device. */
export async function buildRequests(workspace: Workspace, device: Device) {
  const window = getPlanWindow(device.clock.now(), device.system.getLocaleSettings().zone);
  const owners = await Promise.all(
    workspace.listOwnerIds().map((ownerId) => loadOwner(workspace, device, ownerId, window)),
  );
  const reminders = owners.flatMap(({ ownerId, schedule }) =>
    applyHold(schedule.reminders, workspace.localValues.get(reminderHoldValue, ownerId)),
  );
  const changesAfterWindow = owners.some(({ schedule }) => schedule.changesAfterWindow);
  const { notifications, renewAt } = planReminders(
    { reminders, changesAfterWindow },
    window,
    device.notifications.platform,
  );

  const requests = owners.flatMap((owner) => [
    ...notifications
      .filter((notification) => notification.reminders[0].ownerId === owner.ownerId)
      .map((notification) => buildReminderRequest(notification, owner)),
    ...(renewAt !== null && owner.ownerId === workspace.personId
      ? [buildRenewalRequest(renewAt, owner)]
      : []),
  ]);
  return { requests, reminders, renewAt };
}
