import { StorageError } from '@steady/app/data/database/database';
import { syncProfiles } from '@steady/app/data/profiles/sync-profiles';
import { createSerialTask } from '@steady/app/data/serial-task';
import { recordZoneChanges } from '@steady/app/data/session/record-zone-change';
import { createSessionManager } from '@steady/app/data/session/session-manager';
import type { Databases, SqlValue } from '@steady/app/device/databases/types';
import type { Device } from '@steady/app/device/device';
import { receiveMessages } from '@steady/app/features/alerts/watch-inbox';
import { syncLinks } from '@steady/app/features/circle/sync-links';
import { createFakeDevice } from '@steady/dev/device/fake-device';
import { executeBatchWith } from '@steady/dev/device/node-databases';
import type { SessionGrant } from '@steady/domain/api/accounts';
import { ApiError } from '@steady/domain/api/errors';
import type { Clock } from '@steady/domain/time/clock';
import { acquireDatabaseFile } from './database-pool';
import type { SimulatedNetwork } from './network';

interface DeviceOptions {
  name: string;
  grant: SessionGrant;
  clock: Clock;
  network: SimulatedNetwork;
  reportViolation: (message: string) => void;
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** A signed-in device that runs the app's real data layer on SQLite. `app` is its current process. */
export async function createSimulatedDevice(options: DeviceOptions) {
  const { name, grant, clock, network, reportViolation } = options;
  const accountId = grant.account.id;
  const hardware = createFakeDevice({ apiUrl: '', clock, platform: 'android' });
  acquireDatabaseFile(hardware.databases);
  const state = {
    isOffline: false,
    clockErrorMs: 0,
    clockChangedAt: -Infinity,
    relaunchedAt: -Infinity,
    /** The start and end of each sync that succeeded. */
    syncRuns: [] as { startedAt: number; endedAt: number }[],
    /** The app is killed instead of running the next SQL statement once this reaches 0. */
    statementsUntilKill: Infinity,
    /** True after a kill or a full disk, which can each lose a write. */
    mayHaveLostWrites: false,
  };
  let idCount = 0;

  async function launchApp(firstGrant?: SessionGrant) {
    let isRunning = true;

    function killApp(): void {
      isRunning = false;
      state.statementsUntilKill = Infinity;
      network.abandonCalls(({ deviceName }) => deviceName === name);
    }

    const openDatabase: Databases['open'] = async (databaseName) => {
      const connection = await hardware.databases.open(databaseName);
      function execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
        if (isRunning && state.statementsUntilKill === 0) killApp();
        if (!isRunning) return Promise.reject(new Error('The app was killed'));
        state.statementsUntilKill -= 1;
        return connection.execute(sql, parameters);
      }
      return {
        ...connection,
        execute,
        executeBatch: (statements) => executeBatchWith(execute, statements),
      };
    };

    const device: Device = {
      ...hardware,
      clock: { now: () => clock.now() + state.clockErrorMs },
      system: { ...hardware.system, createId: () => `${name}-${(idCount += 1)}` },
      databases: { ...hardware.databases, open: openDatabase },
      network: {
        ...hardware.network,
        fetch: (path, { body }) =>
          isRunning && !state.isOffline
            ? network.sendRequest(name, accountId, path, body as string)
            : Promise.reject(new TypeError('Network request failed')),
      },
    };
    const manager = createSessionManager(device);
    if (firstGrant) await manager.startSession(firstGrant);
    const { workspace } = await manager.openWorkspace();

    /** Resolves to whether the user saw `task` succeed. */
    async function runTask(task: Promise<unknown>): Promise<boolean> {
      try {
        await task;
        return isRunning;
      } catch (error) {
        const isExpected = error instanceof ApiError || error instanceof StorageError;
        if (!isExpected) reportViolation(`${name} threw ${String(error)}`);
        return false;
      }
    }

    async function syncRecords(): Promise<void> {
      const startedAt = clock.now();
      const status = await workspace.sync.syncNow();
      if (status === 'synced') state.syncRuns.push({ startedAt, endedAt: clock.now() });
    }

    // These stand in for the timers and the socket of `startLiveSync` and `watchInbox`.
    const triggers = {
      zone: createSerialTask(() => runTask(recordZoneChanges(workspace, device))),
      records: () => void syncRecords(),
      profiles: createSerialTask(() => runTask(syncProfiles(workspace))),
      links: () => void runTask(syncLinks(workspace)),
      inbox: createSerialTask(() => runTask(receiveMessages(workspace, device))),
    };
    workspace.records.subscribe(({ source }) => {
      if (source === 'edit') triggers.records();
    });
    workspace.commands.subscribe((event) => {
      if (event === 'queued') triggers.records();
    });
    return { workspace, triggers, runTask, kill: killApp, isRunning: () => isRunning };
  }

  return { name, accountId, hardware, state, launchApp, app: await launchApp(grant) };
}

/** When the device had first synced everything that it held at `instant`; Infinity if not yet. */
export function findSyncEnd({ state }: SimulatedDevice, instant: number): number {
  return state.syncRuns.find(({ startedAt }) => startedAt >= instant)?.endedAt ?? Infinity;
}

/** Whether a sync has calibrated the device's clock since it was last changed. */
export function isClockCalibrated(device: SimulatedDevice): boolean {
  const { clockChangedAt, relaunchedAt, mayHaveLostWrites } = device.state;
  // A calibration that could not be stored does not outlive the app.
  const mayHaveLostCalibration = mayHaveLostWrites && clockChangedAt > -Infinity;
  const changedAt = mayHaveLostCalibration
    ? Math.max(clockChangedAt, relaunchedAt)
    : clockChangedAt;
  return findSyncEnd(device, changedAt) < Infinity;
}
