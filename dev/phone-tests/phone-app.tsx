import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { AppRoot } from '@steady/app/app-root';
import { createSessionManager } from '@steady/app/data/session/session-manager';
import { render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createLocalBilling } from '../app/local-billing';
import { createFakeDevice } from '../device/fake-device';
import { createTestApiClient } from '../testing/test-account';
import { createTestClock, TEST_START_TIME } from '../testing/test-clock';

/** Starts a real server for the calling test file. `setTime` moves its clock and the phones'. */
export function setUpServer() {
  let serverProcess;
  const server = {
    url: '',
    clock: createTestClock(),
    async setTime(isoTime) {
      serverProcess.send(isoTime);
      await once(serverProcess, 'message');
      server.clock.setTime(isoTime);
    },
  };
  beforeAll(async () => {
    serverProcess = fork(join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] });
    [server.url] = await once(serverProcess, 'message');
  });
  beforeEach(() => server.setTime(new Date(TEST_START_TIME).toISOString()));
  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });
  return server;
}

export function createPhone(server) {
  return createFakeDevice({ apiUrl: server.url, clock: server.clock, platform: Platform.OS });
}

/** Renders the whole app at `path` on a handed-in device, signed in if `account` is given. */
export async function renderApp(device, { account, path = '/' } = {}) {
  const sessionManager = createSessionManager(device);
  if (account) {
    const callApi = createTestApiClient(device.network.apiUrl);
    await sessionManager.startSession(await callApi('signIn', account.credentials));
  }
  const dependencies = {
    device,
    sessionManager,
    createBilling: createLocalBilling(device.network),
  };
  const routes = getMockContext(join(__dirname, '../../app/src/app'));
  return render(<AppRoot dependencies={dependencies} context={routes} location={path} />);
}
