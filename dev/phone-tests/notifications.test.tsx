import { managedOwnerIdsValue } from '@steady/app/data/session/workspace';
import { registerReminderTask } from '@steady/app/features/reminders/reminder-task';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestAccount } from '../testing/test-account';
import { signInTestClient } from '../testing/test-client';
import { createTestProfile } from '../testing/test-profile';
import { createPhone, pressButton, renderApp, waitUntilTextIsGone } from './phone-app';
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

test('the background task schedules reminders with no screen mounted', async () => {
  const { manager } = await signInTestClient(server, account, phone);
  registerReminderTask(phone, manager);

  await phone.notifications.state.backgroundTask();

  expect(phone.notifications.getNextFiring('Medication')).toBe(
    Date.parse('2027-06-10T09:00+02:00'),
  );
});
