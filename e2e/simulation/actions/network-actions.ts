import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@steady/domain/time/clock';
import { pullSignalPage } from '@steady/server/records/pull-page';
import type { ApiCall, Packet } from '../network';
import type { Action, World } from '../world';

const READ_ENDPOINTS = ['readRecords', 'listInbox', 'listProfiles'];
const RECENT_BATCH_COUNT = 3;
const DELAYS_MS = [9 * SECOND_MS, 40 * SECOND_MS, 3 * MINUTE_MS];
const PAUSES_MS = [
  2 * SECOND_MS,
  10 * SECOND_MS,
  25 * SECOND_MS,
  25 * SECOND_MS,
  2 * MINUTE_MS,
  2 * HOUR_MS,
];

function createPacketAction(
  verb: string,
  apply: (world: World, packet: Packet) => unknown,
): Action {
  return async (world) => {
    const packets = world.network.listDeliverable();
    if (packets.length === 0) return null;
    // A random choice among those in transit is what reorders them.
    const packet = world.random.drawItem(packets);
    await apply(world, packet);
    const { deviceName, endpoint } = packet.call;
    return `network ${verb} ${deviceName} ${endpoint} ${packet.response ? 'response' : 'request'}`;
  };
}

export const completeCall = createPacketAction('completes', ({ network }, packet) =>
  network.completeCall(packet),
);

export const deliverPacket = createPacketAction('delivers', ({ network }, packet) =>
  network.deliverPacket(packet),
);

export const dropPacket = createPacketAction('drops', ({ network }, packet) =>
  network.dropPacket(packet),
);

export const delayPacket = createPacketAction('delays', ({ clock, random }, packet) => {
  packet.heldUntil = clock.now() + random.drawItem(DELAYS_MS);
});

function isWrite({ endpoint, input: { changes } }: ApiCall): boolean {
  return Array.isArray(changes) ? changes.length > 0 : !READ_ENDPOINTS.includes(endpoint);
}

/** Earlier writes reach the server again, however long ago they were sent. */
export const repeatRequests: Action = async ({ network, random }) => {
  const calls = network.sentCalls.filter((call) => isWrite(call) && random.drawBoolean(0.3));
  for (const call of calls) await network.completeCall({ call, heldUntil: 0 });
  return `network repeats ${calls.length} requests`;
};

/** A recent batch reaches one of its owner's devices on the socket, in any order or again. */
export const deliverSignalPage: Action = async ({ server, devices, random }) => {
  const { name, accountId, app } = random.drawItem(devices);
  const batches = [...server.batches].filter(({ ownerId }) => ownerId === accountId);
  const batch = random.drawItem(batches.slice(-RECENT_BATCH_COUNT));
  const page = await pullSignalPage(server.store, batch);
  if (!page) return null;
  app.workspace.sync.applySignalPage(accountId, page);
  return `socket sends ${name} the page up to version ${page.cursor.version}`;
};

export const advanceTime: Action = ({ clock, random }) => {
  const durationMs = random.drawItem(PAUSES_MS);
  clock.advance(durationMs);
  return `${durationMs} ms pass`;
};
