import { act, screen, userEvent } from '@testing-library/react-native';
import { createTestAccount } from '../testing/test-account';
import { createPhone, pressButton, renderApp } from './phone-app';
import { server } from './server';

test('a signed-in phone syncs and says so', async () => {
  await renderApp(createPhone(server), { account: await createTestAccount(server) });
  await userEvent.press(await screen.findByRole('tab', { name: 'More' }));
  expect(await screen.findByText('Everything is up to date.')).toBeOnTheScreen();
});

test("an expired session's sign-in form stays open when the connection drops", async () => {
  const account = await createTestAccount(server);
  const phone = createPhone(server);
  const { sync, callApi } = await renderApp(phone, { account, path: '/sync' });
  await callApi('signOut', {});
  await act(sync.syncNow);
  await pressButton('Sign in again');
  await screen.findByLabelText('Password');

  phone.network.setOffline(true);
  await act(sync.syncNow);

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});
