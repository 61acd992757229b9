import { buildZoneTimeline, getValueAt } from '@steady/domain/schedule/timeline';
import { MINUTE_MS } from '@steady/domain/time/clock';
import type { Device } from '../../device/device';
import type { LocalValue } from '../local-values/local-values';
import type { Workspace } from './workspace';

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
  const lastZone: LocalValue<string | null> = {
    key: `lastDeviceZone.${ownerId}`,
    defaultValue: null,
  };
  const { zone } = system.getLocaleSettings();
  if (zone === localValues.get(lastZone)) return;

  const changes = await records.createReader(ownerId).list('zoneChange');
  if (changes.length === 0 || getValueAt(buildZoneTimeline(changes, zone), Infinity) !== zone) {
    const data = { zone, from: serverClock.now() };
    await records.writeEdits(ownerId, [{ entity: 'zoneChange', id: system.createId(), data }]);
  }
  await localValues.set(lastZone, zone);
}

/** Checks now, on each resume, and each minute in between. Returns the stop function. */
export function watchDeviceZone(workspace: Workspace, device: Device): () => void {
  function checkZone(): void {
    // If storage fails, the next check tries again.
    recordZoneChange(workspace, workspace.personId, device).catch(() => undefined);
  }
  checkZone();
  const timer = setInterval(checkZone, MINUTE_MS);
  const unsubscribe = device.system.onResume(checkZone);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
