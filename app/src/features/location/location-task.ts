import type { LocationPoint } from '@steady/domain/entities/location';
import pLimit from 'p-limit';
import type { SessionManager } from '../../data/session/session-manager';
import type { Device } from '../../device/device';
import { loadRecordingMode, purgeLocationPoints, storeFixes } from './location-history';

/** A registration outlives the app, so every batch checks the account, consent and permission. */
export function registerLocationTask(device: Device, sessionManager: SessionManager): void {
  const { location } = device;
  // Two concurrent batches would both pass the check against the stored points.
  const runExclusively = pLimit(1);

  async function handleFixes(fixes: LocationPoint[]): Promise<void> {
    const { workspace } = await sessionManager.openWorkspace();
    const reader = workspace.records.createReader(workspace.personId);
    const hasConsent = async () => (await loadRecordingMode(reader, workspace)) === 'thisDevice';
    if (!(await hasConsent())) return location.stopUpdates();
    if ((await location.getAccess()) !== 'granted') return;

    const storedCount = await runExclusively(() => storeFixes(workspace, device, fixes));
    if (storedCount === 0) return;
    await purgeLocationPoints(workspace);
    // A background launch mounts no view, so nothing else would upload the point.
    await workspace.sync.syncNow();
    // The sync may have pulled a decision from another device.
    if (!(await hasConsent())) await location.stopUpdates();
  }

  // If storage fails, the batch is dropped and the next one tries again.
  location.setFixListener((fixes) => handleFixes(fixes).catch(() => undefined));

  sessionManager.state.subscribe((state) => {
    const isSignedOut = state.status === 'open' && state.hasStorage && !state.session;
    // If this fails, the next batch stops the updates.
    if (isSignedOut) location.stopUpdates().catch(() => undefined);
  });
}
