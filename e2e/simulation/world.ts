import { setImmediate as waitForMicrotasks } from 'node:timers/promises';
import { loadI18n } from '@steady/app/i18n/i18n';
import { createSeededRandom, type SeededRandom } from '@steady/dev/demo/seeded-random';
import { TEST_START_TIME } from '@steady/dev/testing/test-clock';
import type { Clock } from '@steady/domain/time/clock';
import { careLinksTable, type CareLinkRow } from '@steady/server/access/care-links-table';
import { findLeaksInResponse, markDeliveredRevocations } from './checks/access-rules';
import { createSimulatedDevice, type SimulatedDevice } from './device';
import { createModel, type Link, type Model } from './model';
import { createSimulatedNetwork, type SimulatedNetwork } from './network';
import { createSimulatedServer, type SimulatedServer } from './server';

const STEP_DURATION_MS = 50;
const MAX_CALLS_PER_DRAIN = 1000;

type SyncTask = keyof SimulatedDevice['app']['triggers'];

export interface Population {
  deviceNamesByAccount: Record<string, string[]>;
  profileIds: string[];
  links: Link[];
}

export interface World {
  random: SeededRandom;
  /** True time, which is also the server's. */
  clock: Clock & { advance: (durationMs: number) => void };
  server: SimulatedServer;
  network: SimulatedNetwork;
  devices: SimulatedDevice[];
  /** The people whose records are edited. */
  ownerIds: string[];
  model: Model;
  restoreBackup: () => void;
  trace: string[];
  violations: string[];
}

/** Performs one action, and resolves to its line in the trace; null if there was nothing to do. */
export type Action = (world: World) => string | null | Promise<string | null>;

function buildLinkRow(link: Link, now: number): CareLinkRow {
  return {
    ...link,
    status: 'active',
    permissions: link.isGuardian ? [] : ['health', 'recordDoses', 'crisisAlerts'],
    locationGrantedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** The first account and every profile are the owners. */
export async function createWorld(seed: number, population: Population): Promise<World> {
  // A step waits only for microtasks, so no module may load during one.
  await loadI18n('en');
  const { deviceNamesByAccount, profileIds, links } = population;
  let now = TEST_START_TIME;
  const clock = { now: () => now, advance: (durationMs: number) => void (now += durationMs) };
  const server = createSimulatedServer(clock);
  const model = createModel(links);
  const trace: string[] = [];
  const violations: string[] = [];

  const network = createSimulatedNetwork(clock, async (call) => {
    const response = await server.handleRequest(call.accountId, call.endpoint, call.input);
    trace.push(`  server answers ${call.deviceName} ${call.endpoint}: ${response.status}`);
    markDeliveredRevocations(model, call);
    violations.push(...findLeaksInResponse(model, call.accountId, response.body));
    return response;
  });

  const devices: SimulatedDevice[] = [];
  const reportViolation = (message: string) => void violations.push(message);
  for (const [accountId, deviceNames] of Object.entries(deviceNamesByAccount)) {
    const grant = await server.insertAccount(accountId);
    for (const name of deviceNames) {
      devices.push(await createSimulatedDevice({ name, grant, clock, network, reportViolation }));
    }
  }
  for (const profileId of profileIds) await server.insertPerson(profileId);
  await server.store.put(
    careLinksTable,
    links.map((link) => buildLinkRow(link, now)),
  );

  return {
    random: createSeededRandom(seed),
    ownerIds: [...Object.keys(deviceNamesByAccount).slice(0, 1), ...profileIds],
    restoreBackup: server.takeBackup(),
    clock,
    server,
    network,
    devices,
    model,
    trace,
    violations,
  };
}

/** Lets every app run until it waits for the network, relaunches the killed ones, and moves time. */
export async function finishStep({ devices, clock, network, trace }: World): Promise<void> {
  network.applyTimeouts();
  await waitForMicrotasks();
  clock.advance(STEP_DURATION_MS);
  for (const device of devices.filter(({ app }) => !app.isRunning())) {
    trace.push(`  ${device.name} relaunches`);
    device.state.relaunchedAt = clock.now();
    device.app = await device.launchApp();
  }
}

/** The sync tasks that can have an effect for the device's account. */
export function listSyncTasks({ links }: Model, { accountId }: SimulatedDevice): SyncTask[] {
  const caregiverLinks = links.filter(({ caregiverId }) => caregiverId === accountId);
  const tasks: SyncTask[] = ['zone', 'records'];
  if (links.length > 0) tasks.push('links');
  if (caregiverLinks.length > 0) tasks.push('inbox');
  if (caregiverLinks.some(({ isGuardian }) => isGuardian)) tasks.push('profiles');
  return tasks;
}

/** Runs every sync task of every device once, on a network without faults. */
export async function syncAllDevices(world: World): Promise<void> {
  const { devices, network, model } = world;
  for (const device of devices) {
    for (const task of listSyncTasks(model, device)) device.app.triggers[task]();
  }
  let callCount = 0;
  await finishStep(world);
  while (network.packets.size > 0) {
    for (const packet of [...network.packets]) {
      await network.completeCall(packet);
      callCount += 1;
    }
    await finishStep(world);
    if (callCount > MAX_CALLS_PER_DRAIN) throw new Error(`Sync made over ${callCount} calls`);
  }
}
