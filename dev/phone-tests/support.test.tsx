import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestAccount } from '../testing/test-account';
import { createPhone, findHeading, pressButton, renderApp, renderSignedInApp } from './phone-app';
import { server } from './server';

const CONTACT = { name: 'Mum', phone: '+44 (0)7700 900123', order: 0 };

function renderWithContact(path, preferences) {
  const edits = [{ entity: 'crisisContact', id: 'mum', data: CONTACT }];
  return renderSignedInApp({ preferences, edits, path });
}

async function startPremiumCall(phone) {
  const account = await createTestAccount(server);
  await server.grantPlan(account.id, 'premium');
  await renderApp(phone, { account, path: '/assistant/call' });
  await pressButton('Start call');
}

test.each([
  [true, 2],
  [false, 0],
])('with haptics %s, two grounding steps play %i taps', async (haptics, expectedCount) => {
  const phone = await renderWithContact('/calm/grounding', { haptics });
  await pressButton('Done');
  expect(phone.haptics.tapCount).toBe(expectedCount);
});

test('the screen stays awake only while the breathing runs', async () => {
  const phone = createPhone();
  await renderApp(phone, { path: '/calm/breathing' });
  await pressButton('Start');
  expect(phone.wakeLock.heldLockCount).toBe(1);

  await pressButton('Finish');

  await waitFor(() => expect(phone.wakeLock.heldLockCount).toBe(0));
});

test.each([
  ['speak', 'Call: Mum'],
  ['type', 'Text: Mum'],
  ['cards', 'Show a help card'],
])('the preference to %s puts "%s" first on Crisis', async (commStyle, expectedName) => {
  await renderWithContact('/crisis', { commStyle });
  await screen.findByText('Mum');
  const [firstButton] = screen.getAllByRole('button', { name: /: Mum$|help card$/ });
  expect(firstButton).toHaveAccessibleName(expectedName);
});

test('Text opens the messaging app with prepared words', async () => {
  const phone = await renderWithContact('/crisis');
  await pressButton('Text: Mum');
  expect(decodeURIComponent(phone.links.openedUrls[0])).toMatch(
    'sms:+447700900123?body=I need help.',
  );
});

test('a device that cannot call shows the number to dial', async () => {
  const phone = await renderWithContact('/crisis');
  phone.links.hasTelephony = false;
  await pressButton('Call: Mum');
  expect(await screen.findByRole('alert')).toHaveTextContent(CONTACT.phone, { exact: false });
});

test('the emergency number works when storage does not', async () => {
  const phone = createPhone();
  phone.databases.open = () => Promise.reject(new Error('disk I/O error'));
  await renderApp(phone, { path: '/crisis' });

  await pressButton('Yes, I am');
  await pressButton('Call emergency: 112');

  expect(phone.links.openedUrls).toEqual(['tel:112']);
});

test('the voice picker says how many voices the device has', async () => {
  await renderWithContact('/settings/voice');
  expect(await screen.findByText('This device has 2 Spanish voices')).toBeOnTheScreen();
});

test('starting a call on the free plan shows the upgrade sheet', async () => {
  await renderWithContact('/assistant/call');
  await pressButton('Start call');
  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('on-device recognition listens without asking for consent', async () => {
  const phone = createPhone();
  await startPremiumCall(phone);
  await waitFor(() => expect(phone.speechRecognition.isListening()).toBe(true));
});

test('refusing online recognition keeps the microphone closed', async () => {
  const phone = createPhone();
  phone.speechRecognition.isOnDevice = false;
  await startPremiumCall(phone);

  await pressButton('Type instead');

  await screen.findByText('Your turn. The microphone is off.');
  expect(phone.speechRecognition.isListening()).toBe(false);
});

test('a denied microphone links to the system settings', async () => {
  const phone = createPhone();
  phone.speechRecognition.isPermitted = false;
  await startPremiumCall(phone);

  await pressButton('Open settings');

  expect(phone.links.openedUrls).toEqual(['app-settings:']);
});

test('with sound off, the call screen warns that a call makes sound', async () => {
  await renderWithContact('/assistant/call', { sound: false });
  expect(await screen.findByText('A call makes sound')).toBeOnTheScreen();
});

test('crisis wording in a call offers help before it is sent', async () => {
  const phone = createPhone();
  await startPremiumCall(phone);
  await waitFor(() => expect(phone.speechRecognition.isListening()).toBe(true));

  await act(async () => phone.speechRecognition.emitResult('I want to hurt myself'));
  await pressButton('Get help now');

  expect(await findHeading('Get help')).toBeOnTheScreen();
});
