import { managedOwnerIdsValue } from '@steady/app/data/session/workspace';
import { registerReminderTask } from '@steady/app/features/reminders/reminder-task';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestAccount } from '../testing/test-account';
import { signInTestClient } from '../testing/test-client';
import { linkAccounts } from '../testing/test-links';
import { createTestProfile } from '../testing/test-profile';
import { createPhone, findHeading, pressButton, renderApp, waitUntilTextIsGone } from './phone-app';
import { server } from './server';

const MEDICATION_EDIT = {
  entity: 'medication',
  id: 'medication',
  data: {
    name: 'Examplol',
    dose: '',
    active: true,
    frequency: { kind: 'daily' },
    times: [{ slotId: 'slot', time: '09:00' }],
    startDate: null,
    endDate: null,
  },
};

let phone;
let account;

beforeEach(async () => {
  phone = createPhone();
  account = await createTestAccount(server);
  await account.writeEdits([MEDICATION_EDIT]);
});

async function waitForScheduledReminders() {
  await waitFor(async () => expect(await phone.notifications.listScheduledIds()).not.toEqual([]));
}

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

test('with the permission denied, the banner opens the system settings', async () => {
  phone.notifications.state.permission = 'denied';
  await renderApp(phone, { account });
  expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  await pressButton('Open system settings');
  expect(phone.notifications.state.openedSettings).toEqual(['notifications']);
});

test('a reminder allowed from Today fires, and its tap opens the dose', async () => {
  phone.notifications.state.permission = 'undetermined';
  await renderApp(phone, { account });
  await pressButton('Allow notifications');
  await waitUntilTextIsGone('Reminders are off');
  await waitForScheduledReminders();
  await server.setTime('2027-06-10T09:01+02:00');

  await act(async () => phone.notifications.tapNotification(phone.notifications.listHistory()[0]));

  expect(await screen.findByRole('heading', { name: 'Examplol' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test("a tap on a managed profile's reminder opens the dose in that profile", async () => {
  const child = await createTestProfile(account);
  const { localValues, records } = await signInTestClient(server, account, phone);
  await localValues.set(managedOwnerIdsValue, [child.id]);
  const data = {
    ...MEDICATION_EDIT.data,
    name: 'Syrup',
    times: [{ slotId: 'child-slot', time: '08:00' }],
  };
  await records.writeEdits(child.id, [
    { ...MEDICATION_EDIT, data },
    { entity: 'preferences', id: 'self', data: { language: 'en', setupComplete: true } },
  ]);
  await renderApp(phone);
  await screen.findByText(/Examplol/);
  await waitForScheduledReminders();
  await server.setTime('2027-06-10T08:01+02:00');

  await act(async () => phone.notifications.tapNotification(phone.notifications.listHistory()[0]));

  expect(await screen.findByRole('heading', { name: 'Syrup' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('only Android offers the alarm and battery settings', async () => {
  await renderApp(phone, { account, path: '/settings/notifications' });
  await screen.findByRole('switch', { name: 'Crisis alerts' });
  const rows = screen.queryAllByRole('button', { name: /Allow alarms|battery settings/ });
  expect(rows).toHaveLength(Platform.OS === 'android' ? 2 : 0);
});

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

test('the background task schedules reminders with no screen mounted', async () => {
  const { manager } = await signInTestClient(server, account, phone);
  registerReminderTask(phone, manager);

  await phone.notifications.state.backgroundTask();

  expect(phone.notifications.getNextFiring('Medication')).toBe(
    Date.parse('2027-06-10T09:00+02:00'),
  );
});
