import { MAX_TRANSIT_MS } from '@steady/domain/entities/person';
import { buildZoneTimeline, getValueAt } from '@steady/domain/schedule/timeline';
import { MINUTE_MS } from '@steady/domain/time/clock';
import { getWallTime } from '@steady/domain/time/zone';
import type { Device } from '../../device/device';
import type { LocalValue } from '../local-values/local-values';
import { isSimpleModeValue } from '../profiles/switch-profile';
import type { Workspace } from './workspace';

/** Where and when this device last synced. Offline, a phone cannot detect a zone change. */
const lastOnlineValue: LocalValue<{ zone: string; at: number } | null> = {
  key: 'lastOnlineZone',
  defaultValue: null,
};

function getLastZoneValue(ownerId: string): LocalValue<string | null> {
  return { key: `lastDeviceZone.${ownerId}`, defaultValue: null };
}

/** Off by default, so a travelling guardian's phone does not move a child's doses. */
export function getFollowsDeviceZoneValue(profileId: string): LocalValue<boolean> {
  return { key: `followsDeviceZone.${profileId}`, defaultValue: false };
}

/** Call after a successful sync. It keeps the previous value until a new zone is recorded. */
export async function recordOnlineZone(
  { personId, localValues, serverClock }: Workspace,
  { system }: Device,
): Promise<void> {
  const { zone } = system.getLocaleSettings();
  if (zone !== localValues.get(getLastZoneValue(personId))) return;
  const at = serverClock.now();
  const previous = localValues.get(lastOnlineValue);
  if (previous?.zone === zone && at - previous.at < MINUTE_MS) return;
  await localValues.set(lastOnlineValue, { zone, at });
}

/** Zero unless this device was online in `previousZone`, and `zone` moves the wall clock. */
function computeTransitMs(
  { localValues, serverClock }: Workspace,
  previousZone: string,
  zone: string,
): number {
  const now = serverClock.now();
  const lastOnline = localValues.get(lastOnlineValue);
  if (lastOnline?.zone !== previousZone) return 0;
  if (getWallTime(now, previousZone) === getWallTime(now, zone)) return 0;
  return Math.min(Math.max(now - lastOnline.at, 0), MAX_TRANSIT_MS);
}

/**
 * Records the zone only when this device's own zone has changed. Otherwise a tablet left at home
 * would keep reverting a traveller's zone.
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
  const previousZone = getValueAt(buildZoneTimeline(changes, zone), Infinity);
  if (changes.length === 0 || previousZone !== zone) {
    // If the app is killed after the write, the old value would hide a return to that zone.
    await localValues.set(lastZone, null);
    // Even on a slow clock, it must follow the changes that it replaces.
    const from = Math.max(serverClock.now(), ...changes.map((change) => change.from + 1));
    const data = { zone, from, transitMs: computeTransitMs(workspace, previousZone, zone) };
    const edit = { entity: 'zoneChange', id: system.createId(), data } as const;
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
  const unsubscribeFromResume = device.system.onResume(checkZone);
  const unsubscribeFromSync = workspace.sync.onRunEnd((status) => {
    if (status === 'synced') recordOnlineZone(workspace, device).catch(() => undefined);
  });
  return () => {
    clearInterval(timer);
    unsubscribeFromResume();
    unsubscribeFromSync();
  };
}
