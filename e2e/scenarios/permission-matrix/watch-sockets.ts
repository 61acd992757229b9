import { on, once } from 'node:events';
import { createNodeNetwork } from '@steady/dev/device/node-network';
import { SOCKET_PATH } from '@steady/domain/api/socket';

/** Signals arrive in commit order, so after this one no earlier signal is still in flight. */
const BARRIER = { topic: 'records', ownerId: 'barrier' };

async function openSignalStream({ url }, token) {
  const socket = createNodeNetwork(url).openSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const messages = on(socket, 'message');
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await messages.next();
  return messages;
}

async function countSignalsBeforeBarrier(messages) {
  for (let count = 0; ; count++) {
    const [data] = (await messages.next()).value;
    if (JSON.parse(data).ownerId === BARRIER.ownerId) return count;
  }
}

/** Connects each actor. The result runs an action, and lists who received any signal from it. */
export async function watchSockets(server, actors) {
  const streams = await Promise.all(actors.map(({ token }) => openSignalStream(server, token)));
  const actorIds = actors.map(({ id }) => id);

  async function drainSignals() {
    await server.store.transaction([], (transaction) => transaction.notify(actorIds, BARRIER));
    return Promise.all(streams.map(countSignalsBeforeBarrier));
  }

  return async (action) => {
    await drainSignals();
    await action();
    const signalCounts = await drainSignals();
    return actors.flatMap(({ name }, index) => (signalCounts[index] > 0 ? [name] : [])).sort();
  };
}
