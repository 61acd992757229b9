import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { createTestAccount } from '../testing/test-account';
import { signInTestClient } from '../testing/test-client';
import { createPhone, pressButton, renderApp } from './phone-app';
import { server } from './server';

const findMessageBox = () => screen.findByLabelText('Message to Alba');

async function openChat(phone = createPhone()) {
  await renderApp(phone, { account: await createTestAccount(server), path: '/assistant' });
  await findMessageBox();
}

/** Sends the events that the platform sends. `change` is "Show" or "Hide". */
async function emitKeyboardEvents(change) {
  const event = { endCoordinates: { screenX: 0, screenY: 400, width: 375, height: 260 } };
  for (const phase of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    await act(async () => DeviceEventEmitter.emit(`keyboard${phase}${change}`, event));
  }
}

test('the tab bar is hidden only while the keyboard is open', async () => {
  await openChat();

  await emitKeyboardEvents('Show');
  expect(screen.queryByRole('tab', { name: 'Calm' })).toBeNull();

  await emitKeyboardEvents('Hide');
  expect(screen.getByRole('tab', { name: 'Calm' })).toBeOnTheScreen();
});

test('a sheet does not cover a screen that a notification opens', async () => {
  await openChat();
  await pressButton('Menu');

  act(() => router.navigate('/crisis'));

  await screen.findByRole('heading', { name: 'Get help' });
  expect(screen.queryByText('Delete all messages', { includeHiddenElements: true })).toBeNull();
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  await openChat();
  await pressButton('Menu');

  fireEvent(screen.getByText('Delete all messages'), 'accessibilityEscape');

  expect(screen.queryByText('Delete all messages')).toBeNull();
});

test('a sheet that a response opens waits until the open sheet is closed', async () => {
  const phone = createPhone();
  const { fetch } = phone.network;
  let resolveSend;
  phone.network.fetch = (url, init) =>
    url.endsWith('/assistant/send')
      ? new Promise((resolve) => (resolveSend = resolve))
      : fetch(url, init);
  await openChat(phone);
  await userEvent.paste(await findMessageBox(), 'Thanks');
  await pressButton('Send');
  await pressButton('Menu');

  const body = JSON.stringify({ code: 'quotaExhausted', message: 'Quota exhausted' });
  await act(async () => resolveSend({ status: 429, text: async () => body }));
  expect(screen.queryByText('Not now')).toBeNull();

  await pressButton('Close');
  expect(screen.getByText('Not now')).toBeOnTheScreen();
});

test("a field's error is announced to screen readers", async () => {
  await renderApp(createPhone(), { path: '/cards/type' });

  await pressButton(/^Show/);

  const errorText = screen.getByRole('alert').props.children;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(errorText);
});

test('a background launch is not counted as a visit', async () => {
  const phone = createPhone();
  const { reader } = await signInTestClient(server, await createTestAccount(server), phone);
  phone.system.isInBackground = jest.fn(() => true);

  await renderApp(phone);

  // The counter mounts after the first screen, and reads this when it does.
  await waitFor(() => expect(phone.system.isInBackground).toHaveBeenCalled());
  expect(await reader.list('appUse')).toEqual([]);
  act(() => phone.system.resumeApp());
  await waitFor(async () => expect(await reader.list('appUse')).toHaveLength(1));
});

describe('on a screen that handles Back itself', () => {
  const listSwipeSettings = () =>
    screen.root.findAllByType('RNSScreen').map(({ props }) => props.gestureEnabled !== false);

  beforeEach(async () => {
    const account = await createTestAccount(server, { setupComplete: false });
    await renderApp(createPhone(), { account, path: '/setup' });
    await pressButton('Next');
    await screen.findByText(/^Step 2/);
  });

  if (Platform.OS === 'android') {
    test("Android's back button does what Back does", () => {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(screen.getByText(/^Step 1/)).toBeOnTheScreen();
    });
  } else {
    test("iOS's edge swipe is off in both stacks", () => {
      expect(listSwipeSettings()).toEqual([false, false]);
    });

    test("iOS's edge swipe returns afterwards", async () => {
      await pressButton('Back');
      expect(listSwipeSettings()).toEqual([true, true]);
    });
  }
});
