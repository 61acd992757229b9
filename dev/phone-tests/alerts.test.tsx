import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestAccount } from '../testing/test-account';
import { linkAccounts } from '../testing/test-links';
import { createPhone, findHeading, pressButton, renderApp, waitUntilTextIsGone } from './phone-app';
import { server } from './server';

let phone;
let account;

beforeEach(async () => {
  phone = createPhone();
  account = await createTestAccount(server);
});

async function linkCaregiver() {
  const caregiver = await createTestAccount(server, { displayName: 'Ana', role: 'caregiver' });
  return { ...caregiver, linkId: await linkAccounts(account, caregiver, ['crisisAlerts']) };
}

async function tapNotification(title) {
  const findDelivery = () =>
    phone.notifications.listHistory().find((shown) => shown.title === title);
  await waitFor(() => expect(findDelivery()).toBeDefined());
  await act(async () => phone.notifications.tapNotification(findDelivery()));
}

test('with nobody to receive an alert, Crisis says so before the tap', async () => {
  await renderApp(phone, { account, path: '/crisis' });
  expect(await screen.findByText('No caregiver gets your alerts')).toBeOnTheScreen();
});

test('an alert cancelled while queued reaches nobody', async () => {
  const caregiver = await linkCaregiver();
  await renderApp(phone, { account, path: '/crisis' });
  await screen.findByText('It goes to: Ana');
  phone.network.setOffline(true);
  await pressButton('Alert my caregivers');
  await pressButton('Cancel alert');
  await screen.findByText('Your alert has ended on this device');

  phone.network.setOffline(false);

  await waitUntilTextIsGone('Your alert has ended on this device');
  expect(await caregiver.callApi('listInbox', {})).toEqual({ messages: [] });
});

test('an alert still goes when the database cannot open', async () => {
  const caregiver = await linkCaregiver();
  const databases = { ...phone.databases, open: () => Promise.reject(new Error('Disk is full')) };
  await renderApp({ ...phone, databases }, { account, path: '/crisis' });
  await pressButton('Alert my caregivers');
  expect(await screen.findByText('Your alert is sent')).toBeOnTheScreen();
  expect((await caregiver.callApi('listOpenAlerts', {})).alerts).toHaveLength(1);
});

test('a caregiver whom nothing would reach is told so, with the fix', async () => {
  await renderApp(phone, { account: await linkCaregiver() });
  expect(
    await screen.findByText('Alerts cannot reach you when Steady is closed'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm my email' })).toBeOnTheScreen();
});

test('with the permission denied, a note opens from a banner', async () => {
  const { callApi, linkId } = await linkCaregiver();
  await callApi('sendNote', { linkId, id: 'note', text: 'Home at 6' });
  phone.notifications.state.permission = 'denied';
  await renderApp(phone, { account });
  await pressButton('Open');
  expect(await screen.findByText('Home at 6')).toBeOnTheScreen();
});

test('a note opens from its notification', async () => {
  const { callApi, linkId } = await linkCaregiver();
  await renderApp(phone, { account });

  await callApi('sendNote', { linkId, id: linkId, text: 'Home at 6' });
  await tapNotification('Ana sent you a note');

  expect(await screen.findByText('Home at 6')).toBeOnTheScreen();
});

test("a notification opens its own person while another person's screen is open", async () => {
  const ana = await linkCaregiver();
  const robin = await createTestAccount(server, { displayName: 'Robin' });
  await linkAccounts(robin, ana);
  await renderApp(phone, { account: ana, path: `/people/${robin.id}` });
  await findHeading('Robin');

  await account.callApi('sendNote', { linkId: ana.linkId, id: ana.linkId, text: 'Home at 6' });
  await tapNotification('Sam sent you a note');

  expect(await screen.findByText(/^Between you and/)).toHaveTextContent('Between you and Sam');
});
