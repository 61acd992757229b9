import { buildZoneTimeline, getValueAt } from '@steady/domain/schedule/timeline';
import { MINUTE_MS } from '@steady/domain/time/clock';
import type { Device } from '../../device/device';
import type { LocalValue } from '../local-values/local-values';
import { isSimpleModeValue } from '../profiles/switch-profile';
import type { Workspace } from './workspace';

function getLastZoneValue(ownerId: string): LocalValue<string | null> {
  return { key: `lastDeviceZone.${ownerId}`, defaultValue: null };
}

/** Off by default, so a travelling guardian's phone does not move a child's doses. */
export function getFollowsDeviceZoneValue(profileId: string): LocalValue<boolean> {
  return { key: `followsDeviceZone.${profileId}`, defaultValue: false };
}

/**
 * Records the zone only when this device's own zone has changed. Otherwise a tablet left at home
 * would keep pulling a traveller's schedule back.
 */
export async function recordZoneChange(
  workspace: Workspace,
  ownerId: string,
  { system }: Device,
): Promise<void> {
  const { records, localValues, serverClock } = workspace;
  const lastZone = getLastZoneValue(ownerId);
  const { zone } = system.getLocaleSettings();
  if (zone === localValues.get(lastZone)) return;

  const changes = await records.createReader(ownerId).list('zoneChange');
  if (changes.length === 0 || getValueAt(buildZoneTimeline(changes, zone), Infinity) !== zone) {
    // Even on a slow clock, it must follow the changes that it replaces.
    const from = Math.max(serverClock.now(), ...changes.map((change) => change.from + 1));
    const edit = { entity: 'zoneChange', id: system.createId(), data: { zone, from } } as const;
    // With `from` as its stamp, the server corrects both if they are in the future.
    await records.writeEdits(ownerId, [edit], from);
  }
  await localValues.set(lastZone, zone);
}

/** Records the zone for the account, and for each profile whose schedule follows this device. */
export async function recordZoneChanges(workspace: Workspace, device: Device): Promise<void> {
  const { personId, localValues } = workspace;
  const lockedId = localValues.get(isSimpleModeValue) ? localValues.getViewerId() : null;
  for (const ownerId of workspace.listOwnerIds()) {
    const isDeviceUser = ownerId === personId || ownerId === lockedId;
    if (isDeviceUser || localValues.get(getFollowsDeviceZoneValue(ownerId))) {
      await recordZoneChange(workspace, ownerId, device);
    }
  }
}

/** Makes a profile's schedule follow this device from now on, or stop following it. */
export async function setFollowsDeviceZone(
  workspace: Workspace,
  ownerId: string,
  device: Device,
  follows: boolean,
): Promise<void> {
  await workspace.localValues.set(getFollowsDeviceZoneValue(ownerId), follows);
  if (!follows) return;
  await workspace.localValues.set(getLastZoneValue(ownerId), null);
  await recordZoneChange(workspace, ownerId, device);
}

/** Checks now, on each resume, and each minute in between. Returns the stop function. */
export function watchDeviceZone(workspace: Workspace, device: Device): () => void {
  function checkZone(): void {
    // If storage fails, the next check tries again.
    recordZoneChanges(workspace, device).catch(() => undefined);
  }
  checkZone();
  const timer = setInterval(checkZone, MINUTE_MS);
  const unsubscribe = device.system.onResume(checkZone);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
