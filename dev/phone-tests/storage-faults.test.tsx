import { screen, userEvent } from '@testing-library/react-native';
import { VITAMIN_EDIT } from '../testing/routine-edits';
import { createTestAccount } from '../testing/test-account';
import { signInTestClient } from '../testing/test-client';
import { createPhone, renderApp } from './phone-app';
import { server } from './server';

let client;
let phone;

beforeEach(async () => {
  phone = createPhone();
  client = await signInTestClient(server, await createTestAccount(server), phone);
});

test('after a lost key, Today opens with a notice and setup does not start again', async () => {
  phone.databases.faults.isKeyLost = true;
  phone.network.setOffline(true);
  await renderApp(phone);

  expect(await screen.findByText(/^This phone cannot unlock your earlier data/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Sync, You're offline/ })).toBeOnTheScreen();
});

test('Today leads to a medication that cannot be read', async () => {
  await client.writeEdits([VITAMIN_EDIT]);
  await client.sync.syncNow();
  await client.database.execute(
    "UPDATE records SET data = json_set(data, '$.frequency.kind', 'monthly') WHERE id = 'vitamin'",
  );
  await renderApp(phone);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Sync, 1 saved item cannot be read.' }),
  );

  expect(await screen.findByText('Kept aside')).toBeOnTheScreen();
  expect(screen.getByText('Vitamin D')).toBeOnTheScreen();
});

test('a crash in a root provider offers a retry', async () => {
  // React logs the error that the boundary catches.
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { openSocket } = phone.network;
  phone.network.openSocket = () => {
    throw new Error('Simulated crash');
  };
  await renderApp(phone, { path: '/calm' });
  expect(await screen.findByText('Steady did not open')).toBeOnTheScreen();

  errorLog.mockRestore();
  phone.network.openSocket = openSocket;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Get help' })).toBeOnTheScreen();
});
