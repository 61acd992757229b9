import type { LocationEvent } from '../entities/location';
import { DAY_MS, MINUTE_MS } from '../time/clock';

// The device and the server both apply these rules.

export const MIN_POINT_INTERVAL_MS = 15 * MINUTE_MS;
export const RETAINED_DAY_COUNT = 30;
export const SHARED_DAY_COUNT = 7;

/** The device that had the owner's consent to record at `instant`, or null if recording was off. */
export function findRecordingDeviceId(
  events: readonly LocationEvent[],
  instant = Infinity,
): string | null {
  const [lastSwitch] = events
    .filter(({ kind, at }) => kind !== 'cleared' && at <= instant)
    .sort((a, b) => b.at - a.at);
  return lastSwitch?.kind === 'enabled' ? lastSwitch.sourceDeviceId : null;
}

/** The earliest instant of a point that may be stored. */
export function getRetentionStart(events: readonly LocationEvent[], now: number): number {
  const afterClearings = events.filter(({ kind }) => kind === 'cleared').map(({ at }) => at + 1);
  return Math.max(now - RETAINED_DAY_COUNT * DAY_MS, ...afterClearings);
}

/** The earliest instant of a point that a caregiver may read. */
export function getSharingStart(grantedAt: number, now: number): number {
  return Math.max(now - SHARED_DAY_COUNT * DAY_MS, grantedAt);
}

interface RecordingState {
  events: readonly LocationEvent[];
  /** The instants of the points that are already stored. */
  storedInstants: readonly number[];
  now: number;
}

/** Covers the error of a device's clock offset. A later point would outlive its retention. */
const FUTURE_TOLERANCE_MS = MINUTE_MS;

/** The candidates that had consent, are within retention, and are 15 minutes from every other. */
export function selectRecordablePoints<Point extends { at: number }>(
  candidates: readonly Point[],
  { events, storedInstants, now }: RecordingState,
): Point[] {
  const retentionStart = getRetentionStart(events, now);
  const keptInstants = [...storedInstants];
  const selected: Point[] = [];

  for (const candidate of [...candidates].sort((a, b) => a.at - b.at)) {
    const { at } = candidate;
    if (at < retentionStart || at > now + FUTURE_TOLERANCE_MS) continue;
    if (findRecordingDeviceId(events, at) === null) continue;
    if (keptInstants.some((kept) => Math.abs(at - kept) < MIN_POINT_INTERVAL_MS)) continue;
    keptInstants.push(at);
    selected.push(candidate);
  }
  return selected;
}
