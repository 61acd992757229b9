import { grantPlan } from '../billing/grant-plan';
import { seedHistory } from '../demo/seed-history';
import { readEmailedCode } from '../testing/emailed-code';
import { startTestServer } from '../testing/test-server';

// The server runs in its own process, outside Jest's React Native environment.
const server = await startTestServer();
const commands = {
  signUp: server.signUp,
  setTime: server.clock.setTime,
  grantPlan: (personId, planId) => grantPlan(server, personId, planId),
  readEmailedCode: (address) => readEmailedCode(server, address),
  seedHistory: (ownerId, dayCount) => seedHistory(server.context, ownerId, { dayCount, seed: 1 }),
};

process.on('message', async ({ name, parameters }) => {
  process.send({ result: await commands[name](...parameters) });
});
process.on('disconnect', () => server.close().then(() => process.exit()));
process.send(server.url);
