import type { SessionGrant } from '@steady/domain/api/accounts';
import type { Device } from '../../device/device';
import {
  createDatabase,
  createUnavailableDatabase,
  StorageError,
  type Database,
} from '../database/database';
import { eraseDatabase, migrateSchema } from '../database/schema';
import { createObservable } from '../observable';
import { restoreLock } from '../profiles/lock-backup';
import { buildUpserts } from '../records/record-rows';
import { dataLossValue } from './data-loss';
import {
  clearSession,
  getDatabaseName,
  GUEST_DATABASE_NAME,
  loadStoredSession,
  storeSession,
  type Session,
} from './stored-session';
import { createWorkspace, deviceIdValue, type Workspace } from './workspace';

export interface OpenSessionState {
  status: 'open';
  session: Session | null;
  workspace: Workspace;
  /** False if storage would not open. The app still runs, and every read and write fails. */
  hasStorage: boolean;
}

type SessionState = { status: 'opening' | 'openElsewhere' } | OpenSessionState;

export type SessionManager = ReturnType<typeof createSessionManager>;

/** Holds the current workspace, and replaces it on sign-in and sign-out. */
export function createSessionManager(device: Device) {
  const state = createObservable<SessionState>({ status: 'opening' });
  let hasDatabaseLock = false;
  let sessionEnding: Promise<void> | undefined;
  let current: Promise<OpenSessionState> | undefined;

  async function acquireDatabaseLock(): Promise<void> {
    if (hasDatabaseLock) return;
    await device.databases.acquireLock(() => state.set({ status: 'openElsewhere' }));
    hasDatabaseLock = true;
  }

  async function openStoredSession(grant?: SessionGrant): Promise<OpenSessionState> {
    let session: Session | null = null;
    let database: Database | undefined;
    try {
      await acquireDatabaseLock();
      const stored = await loadStoredSession(device.secrets);
      session = stored.session;
      const connection = await device.databases.open(getDatabaseName(stored));
      database = createDatabase(connection);
      await migrateSchema(database);

      const workspace = createWorkspace(device, database, session);
      const { localValues, commands, serverClock } = workspace;
      await localValues.load();
      await commands.loadCommands();
      const isNewDatabase = !localValues.get(deviceIdValue);
      if (isNewDatabase) {
        if (connection.wasKeyLost) await localValues.set(dataLossValue, 'keyLost');
        else if (session && !grant) await localValues.set(dataLossValue, 'databaseLost');
        await localValues.set(deviceIdValue, device.system.createId());
      }
      if (grant) {
        await serverClock.calibrate(grant.serverTime, serverClock.now());
        await database.executeBatch(buildUpserts(workspace.personId, grant.records, 'synced'));
      }
      return { status: 'open', session, workspace, hasStorage: true };
    } catch (error) {
      await database?.close().catch(() => undefined);
      // An alert needs only the session, which may be readable although the lock was refused.
      session ??= (await loadStoredSession(device.secrets).catch(() => null))?.session ?? null;
      const workspace = createWorkspace(device, createUnavailableDatabase(error), session);
      return { status: 'open', session, workspace, hasStorage: false };
    }
  }

  /** Closes the current workspace, if any, and opens the one that the stored session names. */
  function reopenWorkspace(grant?: SessionGrant): Promise<OpenSessionState> {
    const previousOpening = current;
    current = (async () => {
      const previous = (await previousOpening)?.workspace;
      await previous?.database.close().catch(() => undefined);
      const opened = await openStoredSession(grant);
      await restoreLock(opened.workspace, device.secrets);
      if (previous?.personId === opened.workspace.personId) {
        await opened.workspace.commands.adoptCommands(await previous.commands.listCommands());
      }
      opened.workspace.sync.status.subscribe((status) => {
        if (status === 'accountDeleted' && state.get() === opened) void endSession();
      });
      state.set(opened);
      return opened;
    })();
    return current;
  }

  /** Needs no server. Screens and background tasks share the one workspace. */
  function openWorkspace(): Promise<OpenSessionState> {
    return current ?? reopenWorkspace();
  }

  async function startSession(grant: SessionGrant): Promise<void> {
    try {
      await storeSession(device.secrets, { token: grant.token, account: grant.account });
    } catch (error) {
      throw new StorageError(error);
    }
    await reopenWorkspace(grant);
  }

  async function eraseCurrentAccount(): Promise<void> {
    const { workspace, hasStorage } = await openWorkspace();
    // Offline, the server's session stays until its idle timeout or until another device ends it.
    workspace.callApi('signOut', {}).catch(() => undefined);
    if (hasStorage) await eraseDatabase(workspace.database);
    await clearSession(device.secrets, hasStorage ? workspace.personId : null);
    await reopenWorkspace();
  }

  /** Erases the account's data from this device, unsent edits included. Ask the user first. */
  function endSession(): Promise<void> {
    return (sessionEnding ??= eraseCurrentAccount().finally(() => (sessionEnding = undefined)));
  }

  /** Call it only while an account is signed in, so the guest's database is closed. */
  async function eraseGuestDatabase(): Promise<void> {
    const database = createDatabase(await device.databases.open(GUEST_DATABASE_NAME));
    await eraseDatabase(database).finally(database.close);
  }

  return { state, eraseGuestDatabase, openWorkspace, reopenWorkspace, startSession, endSession };
}
