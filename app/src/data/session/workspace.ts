import type { ChangeSignal } from '@steady/domain/api/socket';
import type { Device } from '../../device/device';
import { createApiClient } from '../api/api-client';
import type { Database } from '../database/database';
import { createImageStore } from '../images/image-store';
import { createLocalValues, type LocalValue } from '../local-values/local-values';
import { createEmitter } from '../observable';
import { createRecordStore } from '../records/record-store';
import { createCommandQueue } from '../sync/command-queue';
import { createServerClock } from '../sync/server-clock';
import { createSyncEngine } from '../sync/sync-engine';
import type { Session } from './stored-session';

/** Owns what is made with no account. Those records stay on the device. */
const GUEST_ID = 'guest';

export const deviceIdValue: LocalValue<string> = { key: 'deviceId', defaultValue: '' };
/** The profiles that the account is a guardian of. Their records are stored and synced here. */
export const managedOwnerIdsValue: LocalValue<string[]> = {
  key: 'managedOwnerIds',
  defaultValue: [],
};

export type Workspace = ReturnType<typeof createWorkspace>;

/** Everything that belongs to one account, or to the guest, on this device. */
export function createWorkspace(device: Device, database: Database, session: Session | null) {
  const personId = session?.account.id ?? GUEST_ID;
  const callApi = createApiClient(device.network, session?.token ?? null);
  const localValues = createLocalValues(database, personId);
  const serverClock = createServerClock(device.clock, localValues);
  const commands = createCommandQueue(database);
  const records = createRecordStore(database, session?.account.id ?? null, () => ({
    personId,
    deviceId: localValues.get(deviceIdValue),
    now: serverClock.now(),
  }));
  const listOwnerIds = () => [personId, ...localValues.get(managedOwnerIdsValue)];
  const services = { database, callApi, serverClock, commands, records, listOwnerIds };
  const images = createImageStore({ ...services, device });

  return {
    ...services,
    instanceId: device.system.createId(),
    personId,
    account: session?.account ?? null,
    localValues,
    images,
    signals: createEmitter<ChangeSignal>(),
    sync: createSyncEngine({ ...services, syncImages: images.syncImages }),
  };
}
