import type { Workspace } from '../session/workspace';
import { eraseProfile } from './ended-profiles';
import { syncProfiles } from './sync-profiles';

/** Deletes a profile everywhere. Its unsent changes are deleted too, because the guardian asked for that. */
export async function deleteProfile(
  workspace: Workspace,
  ownerId: string,
  password: string,
): Promise<void> {
  // A profile that was made offline may not be registered yet.
  await workspace.sync.syncNow();
  await workspace.callApi('deleteProfile', { ownerId, password });
  await syncProfiles(workspace);
  await eraseProfile(workspace, ownerId);
}
