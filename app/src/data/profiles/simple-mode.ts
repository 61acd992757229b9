import { getErrorCode } from '@steady/domain/api/errors';
import { attemptPin, createStoredPin } from '@steady/domain/family/pin';
import type { Device } from '../../device/device';
import type { SessionManager } from '../session/session-manager';
import type { Workspace } from '../session/workspace';
import { eraseEndedProfiles } from './ended-profiles';
import { saveLockBackup, storedPinValue } from './lock-backup';
import { isSimpleModeValue, resetStaleViewer } from './switch-profile';

export function savePin(
  { localValues }: Workspace,
  { system }: Device,
  pin: string,
): Promise<void> {
  return localValues.set(storedPinValue, createStoredPin(pin, system.createId()));
}

/** Failures are stored, so closing the app does not reset the count. */
export async function checkPin({ localValues }: Workspace, { clock }: Device, pin: string) {
  const stored = localValues.get(storedPinValue);
  if (!stored) return { isCorrect: false, waitMs: 0 };
  const { nextStored, ...result } = attemptPin(stored, pin, clock.now());
  // A full disk must not prevent unlocking.
  await localValues.set(storedPinValue, nextStored).catch(() => undefined);
  return result;
}

/** Locks the device to the current viewer. */
export async function startSimpleMode(
  { localValues, personId }: Workspace,
  { secrets }: Device,
): Promise<void> {
  const pin = localValues.get(storedPinValue);
  if (!pin) throw new Error('Simple mode requires a stored PIN');
  await localValues.set(isSimpleModeValue, true);
  await saveLockBackup(secrets, { accountId: personId, viewerId: localValues.getViewerId(), pin });
}

/** The caller has checked the PIN or the account password. */
export async function endSimpleMode(workspace: Workspace, { secrets }: Device): Promise<void> {
  await saveLockBackup(secrets, null);
  await workspace.localValues.set(isSimpleModeValue, null);
  await resetStaleViewer(workspace);
  await eraseEndedProfiles(workspace);
}

/** An expired session cannot check a password, and Sign in is behind the PIN, so it signs in here. */
async function requirePassword(manager: SessionManager, { system }: Device, password: string) {
  const { callApi, account } = (await manager.openWorkspace()).workspace;
  try {
    await callApi('checkPassword', { password });
  } catch (error) {
    if (getErrorCode(error) !== 'unauthorized' || !account) throw error;
    const credentials = { email: account.email, password, deviceName: system.deviceName };
    await manager.startSession(await callApi('signIn', credentials));
  }
}

/** Ends simple mode and removes the PIN, if the server accepts the account's `password`. */
export async function resetPin(
  manager: SessionManager,
  device: Device,
  password: string,
): Promise<void> {
  await requirePassword(manager, device, password);
  const { workspace } = await manager.openWorkspace();
  await endSimpleMode(workspace, device);
  await workspace.localValues.set(storedPinValue, null);
}
