import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createTestClock, TEST_START_TIME } from '../testing/test-clock';

let serverProcess;

async function sendCommand(name, ...parameters) {
  serverProcess.send({ name, parameters });
  const [{ result }] = await once(serverProcess, 'message');
  return result;
}

/** The real server that all phone tests share. Each test makes accounts of its own. */
export const server = {
  url: '',
  clock: createTestClock(),

  async start() {
    serverProcess = fork(join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] });
    [server.url] = await once(serverProcess, 'message');
  },
  async stop() {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  },
  /** Moves the server's clock and the phones'. */
  async setTime(isoTime) {
    await sendCommand('setTime', isoTime);
    server.clock.setTime(isoTime);
  },
  resetTime: () => server.setTime(new Date(TEST_START_TIME).toISOString()),
  signUp: (input) => sendCommand('signUp', input),
  grantPlan: (personId, planId) => sendCommand('grantPlan', personId, planId),
  readEmailedCode: (address) => sendCommand('readEmailedCode', address),
  /** Gives the person the demo's records for the last `dayCount` days. */
  seedHistory: (ownerId, dayCount = 7) => sendCommand('seedHistory', ownerId, dayCount),
};
