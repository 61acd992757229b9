import { MINUTE_MS } from '@steady/domain/time/clock';
import { getLocalDate } from '@steady/domain/time/zone';
import { deviceIdValue, type Workspace } from '../../data/session/workspace';

/** Returning sooner than this, as from a picker or a phone call, continues the same visit. */
const MIN_VISIT_INTERVAL_MS = 30 * MINUTE_MS;

export async function countAppVisit(
  { records, localValues, serverClock }: Workspace,
  ownerId: string,
  zone: string,
): Promise<void> {
  const now = serverClock.now();
  const date = getLocalDate(now, zone);
  const id = `${date}_${localValues.get(deviceIdValue)}`;
  const stored = await records.createReader(ownerId).get('appUse', id);
  if (stored && now - stored.updatedAt < MIN_VISIT_INTERVAL_MS) return;

  const data = { date, visitCount: (stored?.visitCount ?? 0) + 1 };
  await records.writeEdits(ownerId, [{ entity: 'appUse', id, data }]);
}
