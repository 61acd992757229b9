import { loadReferencedImageIds } from '@steady/domain/images/image-references';
import { createLocalImages } from '../images/local-images';
import type { LocalValue } from '../local-values/local-values';
import type { Workspace } from '../session/workspace';
import { listUnsentChanges } from '../sync/outbox';

/** Profiles that the account no longer manages, and that are not yet erased from this device. */
export const endedProfileIdsValue: LocalValue<string[]> = {
  key: 'endedProfileIds',
  defaultValue: [],
};

async function listImageIds({ records }: Workspace, ownerIds: string[]): Promise<string[]> {
  const idSets = await Promise.all(
    ownerIds.map((ownerId) => loadReferencedImageIds(records.createReader(ownerId))),
  );
  return idSets.flatMap((ids) => [...ids]);
}

/** The profile's changes and photos that exist only on this device. */
export async function countUnsentChanges(workspace: Workspace, ownerId: string): Promise<number> {
  const changes = await listUnsentChanges(workspace.database);
  const imageIds = await listImageIds(workspace, [ownerId]);
  const unsentImageIds = await createLocalImages(workspace.database).listUnsentIds();
  return (
    changes.filter((change) => change.ownerId === ownerId).length +
    imageIds.filter((id) => unsentImageIds.has(id)).length
  );
}

async function eraseImages(workspace: Workspace, ownerId: string): Promise<void> {
  const draftImages = await workspace.database.execute<{ id: string }>(
    `SELECT id FROM images WHERE EXISTS (
       SELECT 1 FROM local_values WHERE instr(key, ?) AND instr(value, images.id)
     )`,
    [ownerId],
  );
  const ids = [...(await listImageIds(workspace, [ownerId])), ...draftImages.map(({ id }) => id)];
  // Restoring one export into two people gives them the same image ids.
  const sharedIds = new Set(await listImageIds(workspace, workspace.listOwnerIds()));
  await workspace.images.deleteImages(ids.filter((id) => !sharedIds.has(id)));
}

/** Removes all that the device holds about an ended profile, unsent changes included. */
export async function eraseProfile(workspace: Workspace, ownerId: string): Promise<void> {
  const { commands, localValues, records } = workspace;
  await eraseImages(workspace, ownerId);
  for (const { id, input } of await commands.listCommands()) {
    if (JSON.stringify(input).includes(ownerId)) await commands.cancelCommand(id);
  }
  await records.eraseOwner(ownerId);
  await localValues.removePersonValues(ownerId);
  // A device that is locked to the profile can still write, so it is erased again once unlocked.
  if (localValues.getViewerId() === ownerId) return;
  const remainingIds = localValues.get(endedProfileIdsValue).filter((id) => id !== ownerId);
  await localValues.set(endedProfileIdsValue, remainingIds);
}

/** A profile with unsent changes stays until the guardian has chosen to export or discard them. */
export async function eraseEndedProfiles(workspace: Workspace): Promise<void> {
  for (const ownerId of workspace.localValues.get(endedProfileIdsValue)) {
    if ((await countUnsentChanges(workspace, ownerId)) === 0) {
      await eraseProfile(workspace, ownerId);
    }
  }
}
