import type { StoredPin } from '@steady/domain/family/pin';
import type { Secrets } from '../../device/secrets/types';
import type { LocalValue } from '../local-values/local-values';
import type { Workspace } from '../session/workspace';
import { isSimpleModeValue, switchProfile } from './switch-profile';

// The session outlives a lost or unreadable database, so the lock is also kept beside the session.

const SECRET_NAME = 'simpleModeLock';

/** Null until the guardian has chosen a PIN on this device. */
export const storedPinValue: LocalValue<StoredPin | null> = {
  key: 'guardianPin',
  defaultValue: null,
};

interface LockBackup {
  accountId: string;
  viewerId: string;
  pin: StoredPin;
}

export function saveLockBackup(secrets: Secrets, backup: LockBackup | null): Promise<void> {
  return secrets.set(SECRET_NAME, JSON.stringify(backup));
}

/** Locks a workspace whose database has lost the lock. Call it before any screen shows. */
export async function restoreLock(workspace: Workspace, secrets: Secrets): Promise<void> {
  const { localValues, account } = workspace;
  if (!account || localValues.get(isSimpleModeValue)) return;
  // Get help must open whatever happens to storage.
  const text = await secrets.get(SECRET_NAME).catch(() => null);
  const backup = JSON.parse(text ?? 'null') as LockBackup | null;
  if (backup?.accountId !== account.id) return;
  // Each value applies at once, even if storing it fails.
  await Promise.allSettled([
    switchProfile(workspace, backup.viewerId),
    localValues.set(storedPinValue, backup.pin),
    localValues.set(isSimpleModeValue, true),
  ]);
}
