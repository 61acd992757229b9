import { join } from 'node:path';
import { AppRoot } from '@steady/app/app-root';
import { createSessionManager } from '@steady/app/data/session/session-manager';
import { render, screen, userEvent } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createLocalBilling } from '../app/local-billing';
import { createFakeDevice } from '../device/fake-device';
import { createTestAccount, createTestApiClient } from '../testing/test-account';

export const ROUTES_DIRECTORY = join(__dirname, '../../app/src/app');

const routes = getMockContext(ROUTES_DIRECTORY);

export function createPhone(server) {
  return createFakeDevice({ apiUrl: server.url, clock: server.clock, platform: Platform.OS });
}

/** Renders the whole app at `path`, signed in if `account` is given. Resolves to its workspace. */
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
  render(<AppRoot dependencies={dependencies} context={routes} location={path} />);
  return (await sessionManager.openWorkspace()).workspace;
}

/** Renders the app for a new account whose records are `edits`. Resolves to its phone. */
export async function renderSignedInApp(server, { preferences, edits = [], path } = {}) {
  const account = await createTestAccount(server, preferences);
  await account.writeEdits(edits);
  const phone = createPhone(server);
  await renderApp(phone, { account, path });
  return phone;
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
