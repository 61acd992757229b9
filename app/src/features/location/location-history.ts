import { toInstantSortKey } from '@steady/domain/entities/define-entity';
import {
  locationEntities,
  type LocationEvent,
  type LocationPoint,
} from '@steady/domain/entities/location';
import { loadNearbyInstants } from '@steady/domain/location/load-nearby-instants';
import {
  findRecordingDeviceId,
  getRetentionStart,
  selectRecordablePoints,
} from '@steady/domain/location/recording-rules';
import type { RecordReader } from '@steady/domain/records/reader';
import { purgeRecordsBefore } from '../../data/records/purge-records';
import { deviceIdValue, type Workspace } from '../../data/session/workspace';
import type { Device } from '../../device/device';

// Only the signed-in person records, so these functions take no owner id.

export type RecordingMode = 'off' | 'thisDevice' | 'otherDevice';

export async function loadRecordingMode(
  reader: RecordReader,
  { localValues }: Workspace,
): Promise<RecordingMode> {
  const recordingDeviceId = findRecordingDeviceId(await reader.list('locationEvent'));
  if (recordingDeviceId === null) return 'off';
  return recordingDeviceId === localValues.get(deviceIdValue) ? 'thisDevice' : 'otherDevice';
}

/** Removes the points that are older than 30 days or than the last "delete history". */
export async function purgeLocationPoints(workspace: Workspace): Promise<void> {
  const { personId, records, serverClock } = workspace;
  const events = await records.createReader(personId).list('locationEvent');
  const sortKey = toInstantSortKey(getRetentionStart(events, serverClock.now()));
  await purgeRecordsBefore(workspace, personId, 'locationPoint', sortKey);
}

export async function recordLocationEvent(
  workspace: Workspace,
  { system }: Device,
  kind: LocationEvent['kind'],
): Promise<void> {
  const { personId, records, serverClock, localValues } = workspace;
  const reader = records.createReader(personId);
  const earlierRecords = [
    ...(await reader.list('locationEvent')),
    ...(await reader.list('locationPoint', { order: 'desc', limit: 1 })),
  ];
  // Turning off and deleting must work even after the clock has moved back.
  const at = Math.max(serverClock.now(), ...earlierRecords.map((record) => record.at + 1));
  const data = { kind, at, sourceDeviceId: localValues.get(deviceIdValue) };
  await records.writeEdits(personId, [{ entity: 'locationEvent', id: system.createId(), data }]);
  await purgeLocationPoints(workspace);
}

/** Stores the fixes that the recording rules allow. Returns how many were stored. */
export async function storeFixes(
  { personId, records, serverClock }: Workspace,
  { clock, system }: Device,
  fixes: LocationPoint[],
): Promise<number> {
  const reader = records.createReader(personId);
  const now = serverClock.now();
  const clockOffsetMs = now - clock.now();
  const candidates = fixes
    .map((fix) => ({ ...fix, at: fix.at + clockOffsetMs }))
    // iOS marks an invalid fix with a negative accuracy.
    .filter((fix) => locationEntities.locationPoint.schema.safeParse(fix).success);

  const points = selectRecordablePoints(candidates, {
    events: await reader.list('locationEvent'),
    storedInstants: await loadNearbyInstants(reader, candidates),
    now,
  });
  await records.writeEdits(
    personId,
    points.map((data) => ({ entity: 'locationPoint', id: system.createId(), data })),
  );
  return points.length;
}
