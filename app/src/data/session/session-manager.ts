import type { SessionGrant } from '@steady/domain/api/accounts';
import type { Device } from '../../device/device';
import { createDatabase, createUnavailableDatabase, type Database } from '../database/database';
import { eraseDatabase, migrateSchema } from '../database/schema';
import { createObservable } from '../observable';
import { upsertRecords } from '../records/record-rows';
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
  let databaseLock: Promise<void> | undefined;
  let sessionEnding: Promise<void> | undefined;
  let current: Promise<OpenSessionState> | undefined;

  async function openStoredSession(grant?: SessionGrant): Promise<OpenSessionState> {
    let session: Session | null = null;
    let database: Database | undefined;
    try {
      databaseLock ??= device.databases.acquireLock(() => state.set({ status: 'openElsewhere' }));
      await databaseLock;
      const stored = await loadStoredSession(device.secrets);
      session = stored.session;
      database = createDatabase(await device.databases.open(getDatabaseName(stored)));
      await migrateSchema(database);

      const workspace = createWorkspace(device, database, session);
      const { localValues, serverClock } = workspace;
      await localValues.load();
      if (!localValues.get(deviceIdValue))
        await localValues.set(deviceIdValue, device.system.createId());
      if (grant) {
        await serverClock.calibrate(grant.serverTime, serverClock.now());
        await upsertRecords(database.execute, workspace.personId, grant.records, 'synced');
      }
      return { status: 'open', session, workspace, hasStorage: true };
    } catch (error) {
      await database?.close().catch(() => undefined);
      const workspace = createWorkspace(device, createUnavailableDatabase(error), session);
      return { status: 'open', session, workspace, hasStorage: false };
    }
  }

  /** Closes the current workspace, if any, and opens the one that the stored session names. */
  function reopenWorkspace(grant?: SessionGrant): Promise<OpenSessionState> {
    const previous = current;
    current = (async () => {
      await (await previous)?.workspace.database.close();
      const opened = await openStoredSession(grant);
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
    await storeSession(device.secrets, { token: grant.token, account: grant.account });
    await reopenWorkspace(grant);
  }

  async function eraseCurrentAccount(): Promise<void> {
    const { workspace, hasStorage } = await openWorkspace();
    // Offline, the server's session stays until it idles out or another device ends it.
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
