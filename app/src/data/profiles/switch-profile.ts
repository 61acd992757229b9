import { activeProfileIdValue, type LocalValue } from '../local-values/local-values';
import type { Workspace } from '../session/workspace';

/** Whether the device is locked to the current viewer. */
export const isSimpleModeValue: LocalValue<boolean> = { key: 'isSimpleMode', defaultValue: false };

/** Makes `ownerId` the viewer. It is the only way to change person, and does nothing in simple mode. */
export async function switchProfile(
  { localValues, personId }: Workspace,
  ownerId: string,
): Promise<void> {
  if (localValues.get(isSimpleModeValue)) return;
  await localValues.set(activeProfileIdValue, ownerId === personId ? null : ownerId);
}

/** Returns to the account if the viewer is a profile that it no longer manages. */
export async function resetStaleViewer(workspace: Workspace): Promise<void> {
  const { localValues, personId, listOwnerIds } = workspace;
  if (!listOwnerIds().includes(localValues.getViewerId())) await switchProfile(workspace, personId);
}
