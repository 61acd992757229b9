import { healthEntities } from '@steady/domain/entities/health';
import { routineEntities } from '@steady/domain/entities/routines';
import { MINUTE_MS } from '@steady/domain/time/clock';
import type { Workspace } from '../../data/session/workspace';
import type { Device } from '../../device/device';
import { permissionValue } from './notification-permission';
import { reminderHoldValue } from './reminder-hold';
import { createReminderUpdater } from './update-reminders';

/** An app that stays in the foreground never resumes, and its plan still has to move forward. */
const UPDATE_INTERVAL_MS = 30 * MINUTE_MS;

const SOURCE_ENTITIES = [
  'preferences',
  'zoneChange',
  ...Object.keys({ ...routineEntities, ...healthEntities }),
];

/** Plans now, and again whenever an input of the plan changes. Returns the stop function. */
export function watchReminders(workspace: Workspace, device: Device): () => void {
  const { records, localValues, listOwnerIds } = workspace;
  const updateReminders = createReminderUpdater(workspace, device);
  const serializeLocalInputs = () =>
    JSON.stringify([
      listOwnerIds().map((ownerId) => localValues.get(reminderHoldValue, ownerId)),
      localValues.get(permissionValue),
      listOwnerIds(),
    ]);
  let localInputs = serializeLocalInputs();

  const timer = setInterval(() => void updateReminders('changes'), UPDATE_INTERVAL_MS);
  const unsubscribers = [
    records.subscribe(({ entities }) => {
      if (SOURCE_ENTITIES.some((entity) => entities.has(entity))) void updateReminders('changes');
    }),
    localValues.subscribe(() => {
      const previousInputs = localInputs;
      localInputs = serializeLocalInputs();
      if (localInputs !== previousInputs) void updateReminders('all');
    }),
    device.system.onResume(() => void updateReminders('all')),
  ];
  void updateReminders('launch');

  return () => {
    clearInterval(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
