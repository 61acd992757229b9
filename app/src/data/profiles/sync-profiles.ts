import { createSerialTask } from '../serial-task';
import { managedOwnerIdsValue, type Workspace } from '../session/workspace';
import { buildRequeue } from '../sync/outbox';
import { getRegistrationId, queueRegistration } from './create-profile';
import { endedProfileIdsValue, eraseEndedProfiles } from './ended-profiles';
import { resetStaleViewer } from './switch-profile';

/** Registers again the profiles that a restored server lacks. Resolves to those that it refused. */
async function registerMissing(workspace: Workspace, missingIds: string[]): Promise<string[]> {
  const commands = await workspace.commands.listCommands();
  const refusedIds: string[] = [];
  for (const ownerId of missingIds) {
    const command = commands.find(({ id }) => id === getRegistrationId(ownerId));
    if (!command) await queueRegistration(workspace, ownerId);
    if (!command?.errorCode) continue;
    // This may be the only copy, so all of it counts as unsent.
    await workspace.database.execute(...buildRequeue(ownerId));
    refusedIds.push(ownerId);
  }
  return refusedIds;
}

/** Adds the profiles that the account has become a guardian of, and removes those that it has lost. */
export async function syncProfiles(workspace: Workspace): Promise<void> {
  const { callApi, localValues, commands, sync } = workspace;
  const knownIds = localValues.get(managedOwnerIdsValue);
  const { managedIds, endedIds } = await callApi('listProfiles', { knownIds });
  const missingIds = knownIds.filter((id) => !managedIds.includes(id) && !endedIds.includes(id));
  const removedIds = [...endedIds, ...(await registerMissing(workspace, missingIds))];
  const addedIds = managedIds.filter((id) => !knownIds.includes(id));

  if (addedIds.length + removedIds.length > 0) {
    // Both lists are read again, because a profile can be created during the request.
    const stillEndedIds = localValues
      .get(endedProfileIdsValue)
      .filter((id) => !addedIds.includes(id));
    await localValues.set(endedProfileIdsValue, [...new Set([...stillEndedIds, ...removedIds])]);
    const keptIds = localValues.get(managedOwnerIdsValue).filter((id) => !removedIds.includes(id));
    await localValues.set(managedOwnerIdsValue, [...new Set([...keptIds, ...addedIds])]);
    for (const id of addedIds) await commands.cancelCommand(getRegistrationId(id));
    await resetStaleViewer(workspace);
    // A page that is still in flight would otherwise be stored after the erasure.
    await sync.syncNow();
  }
  await eraseEndedProfiles(workspace);
}

/** Syncs the list of profiles on each `account` signal. Returns the stop function. */
export function watchProfiles(workspace: Workspace): () => void {
  const requestSync = createSerialTask(() => syncProfiles(workspace));
  return workspace.signals.subscribe(({ topic }) => {
    if (topic === 'account') requestSync();
  });
}
