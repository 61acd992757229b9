import type { SessionGrant } from '@steady/domain/api/accounts';
import { collectImages, collectPerson, restorePerson } from '../export/person-records';
import type { SessionManager } from './session-manager';

/** Sign-up has already written these for the new account. */
const ENTITIES_FROM_SIGN_UP = ['preferences', 'zoneChange'];

/** Signs a new account in, and moves into it the cards and plans that were made with no account. */
export async function startFirstSession(
  manager: SessionManager,
  grant: SessionGrant,
): Promise<void> {
  const { workspace: guest, session, hasStorage } = await manager.openWorkspace();
  if (session || !hasStorage) return manager.startSession(grant);

  const person = await collectPerson(guest, guest.personId);
  const records = person.records.filter(({ entity }) => !ENTITIES_FROM_SIGN_UP.includes(entity));
  const imageFiles = await collectImages(guest);
  await manager.startSession(grant);

  const { workspace } = await manager.openWorkspace();
  await restorePerson(workspace, workspace.personId, { ...person, records }, imageFiles);
  await manager.eraseGuestDatabase();
}
