import { screen, userEvent } from '@testing-library/react-native';
import { createTestAccount } from '../testing/test-account';
import { createPhone, pressButton, renderApp } from './phone-app';
import { server } from './server';

const findMessageBox = () => screen.findByLabelText('Message to Alba');

async function openChat(preferences = {}, phone = createPhone()) {
  const account = await createTestAccount(server, preferences);
  await renderApp(phone, { account, path: '/assistant' });
  return phone;
}

async function sendMessage(text) {
  await userEvent.paste(await findMessageBox(), text);
  await pressButton('Send');
}

/** A phone whose chat requests go through `handleRequest`, which gets the function that sends. */
function createInterceptedPhone(handleRequest) {
  const phone = createPhone();
  const { fetch } = phone.network;
  phone.network.fetch = (url, init) =>
    url.endsWith('/assistant/send') ? handleRequest(() => fetch(url, init)) : fetch(url, init);
  return phone;
}

test('Options copies an answer with no long press', async () => {
  const phone = await openChat();
  await sendMessage('Thanks');

  await pressButton('Options: You are welcome.');
  await pressButton('Copy');

  expect(phone.clipboard.readText()).toBe('You are welcome.');
});

test('deleting the chat can be undone', async () => {
  await openChat();
  await sendMessage('Thanks');
  await screen.findByText('You are welcome.');
  await pressButton('Menu');
  await pressButton('Delete all messages');
  await screen.findByText('I am software, not a person.');

  await pressButton('Undo');

  expect(await screen.findByText('You are welcome.')).toBeOnTheScreen();
});

test('a gateway timeout shows the unavailable message and keeps the draft', async () => {
  await openChat(
    {},
    createInterceptedPhone(async () => ({ status: 504, text: async () => 'Timeout' })),
  );

  await sendMessage('Thanks');

  expect(await screen.findByText('The assistant is unavailable, try again')).toBeOnTheScreen();
  expect(await findMessageBox()).toHaveDisplayValue('Thanks');
});

test('an answer whose response was lost arrives through sync and clears the draft', async () => {
  const dropResponse = (sendRequest) =>
    sendRequest().then(() => Promise.reject(new TypeError('Connection reset')));
  await openChat({}, createInterceptedPhone(dropResponse));

  await sendMessage('Thanks');

  expect(await screen.findByText('You are welcome.')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
});

test('crisis wording gets help with no connection', async () => {
  const phone = await openChat();
  phone.network.setOffline(true);

  await sendMessage('I swallowed too many tablets');

  expect(await screen.findByRole('button', { name: 'Get help now' })).toBeOnTheScreen();
});

test('a denied camera offers the system settings', async () => {
  await openChat();

  await pressButton('Attach a photo');
  await pressButton('Use the camera');

  expect(await screen.findByRole('button', { name: /settings/i })).toBeOnTheScreen();
});

test.each([
  ['speak', 'Call Alba'],
  ['cards', 'Ready messages'],
  ['type', 'Message to Alba'],
])('with commStyle %s, the first control is %s', async (commStyle, expectedName) => {
  await openChat({ commStyle });

  const [first] = await screen.findAllByLabelText(/^(Call.*|Ready messages|Message to Alba)$/);

  expect(first).toHaveAccessibleName(expectedName);
});

test('a reply opens the card editor with its text', async () => {
  await openChat();
  await sendMessage('It is too loud');

  await pressButton(/^Save as a card/);

  expect(await screen.findByLabelText('Words on the card')).toHaveDisplayValue(
    'It is too loud. I need a quiet place.',
  );
});
