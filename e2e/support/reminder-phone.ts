import { createReminderUpdater } from '@steady/app/features/reminders/update-reminders';
import { createFakeDevice } from '@steady/dev/device/fake-device';
import { launchTestClient } from '@steady/dev/testing/test-client';
import { createTestClock } from '@steady/dev/testing/test-clock';
import { getLocalDate, getWallTime, resolveWallTime } from '@steady/domain/time/zone';

/** Adds reminder controls to a test client. Local times are `MM-DD HH:mm` in 2027, on its wall clock. */
export function toReminderPhone(client) {
  const { workspace, device } = client;
  const { notifications, clock, system } = device;
  const updateReminders = createReminderUpdater(workspace, device);

  function setLocalTime(localTime) {
    const [date, time] = localTime.split(' ');
    clock.setTime(
      new Date(resolveWallTime(`2027-${date}`, time, system.settings.zone)).toISOString(),
    );
  }

  return {
    ...client,
    notifications,
    updateReminders,
    setLocalTime,
    async saveEdits(edits, ownerId = workspace.personId) {
      await workspace.records.writeEdits(ownerId, edits);
      await updateReminders('changes');
    },
    /** Moves the clock with the app closed, and lists all that was shown as `MM-DD HH:mm title`. */
    listShownUntil(localTime) {
      setLocalTime(localTime);
      const { zone } = system.settings;
      return notifications
        .listHistory()
        .map(
          ({ deliveredAt, title }) =>
            `${getLocalDate(deliveredAt, zone).slice(5)} ${getWallTime(deliveredAt, zone)} ${title}`,
        );
    },
  };
}

/** Reminders need no server. */
export async function launchOfflinePhone(platform) {
  const device = createFakeDevice({ apiUrl: '', clock: createTestClock(), platform });
  device.network.setOffline(true);
  return toReminderPhone(await launchTestClient(device));
}
