import { join } from 'node:path';
import { AppRoot } from '@steady/app/app-root';
import { createSessionManager } from '@steady/app/data/session/session-manager';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';
import { createLocalBilling } from '../app/local-billing';
import { createFakeDevice } from '../device/fake-device';
import { createTestAccount, createTestApiClient } from '../testing/test-account';
import { server } from './server';

export const ROUTES_DIRECTORY = join(__dirname, '../../app/src/app');

const routes = getMockContext(ROUTES_DIRECTORY);

// With an empty cache, compiling the screens would use up the first query's timeout.
routes.keys().forEach(routes);
jest.requireActual('@steady/app/features/lazy-exports');

export function createPhone() {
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
export async function renderSignedInApp({ preferences, edits = [], path } = {}) {
  const account = await createTestAccount(server, preferences);
  await account.writeEdits(edits);
  const phone = createPhone();
  await renderApp(phone, { account, path });
  return phone;
}

/** Closes the app, and launches it again from what the phone has stored. */
export async function restartApp(phone, path) {
  screen.unmount();
  await renderApp(phone, { path });
}

export async function resumeAppAt(phone, isoTime) {
  await server.setTime(isoTime);
  await act(async () => phone.system.resumeApp());
}

export const findButton = (name) => screen.findByRole('button', { name });
export const findHeading = (name) => screen.findByRole('heading', { name });

function acceptsTouches({ props, parent }) {
  if (StyleSheet.flatten(props.style)?.pointerEvents === 'none') return false;
  return !parent || acceptsTouches(parent);
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // After a mark, `useTapLock` ignores touches for a moment.
  await waitFor(() => expect(acceptsTouches(control)).toBe(true));
  await userEvent.press(control);
}

export const pressButton = (name) => pressControl('button', name);

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Waits until the next notification with this title is scheduled for `isoTime`. */
export function waitForReminder({ notifications }, title, isoTime) {
  return waitFor(() => expect(notifications.getNextFiring(title)).toBe(Date.parse(isoTime)));
}

export function waitUntilTextIsGone(text) {
  // A failed matcher prints its value, which takes seconds for an element.
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
