import { seedHistory } from '../demo/seed-history';
import { startTestServer } from '../testing/test-server';

// The server runs in its own process, outside Jest's React Native environment.
const server = await startTestServer();
const commands = {
  signUp: server.signUp,
  setTime: server.clock.setTime,
  seedHistory: (ownerId) => seedHistory(server.context, ownerId, { dayCount: 7, seed: 1 }),
};

process.on('message', async ({ name, argument }) => {
  process.send({ result: await commands[name](argument) });
});
process.on('disconnect', () => server.close().then(() => process.exit()));
process.send(server.url);
