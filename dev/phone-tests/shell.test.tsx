import { screen, userEvent } from '@testing-library/react-native';
import { createTestAccount } from '../testing/test-account';
import { createPhone, renderApp } from './phone-app';
import { server } from './server';

test('a signed-in phone syncs and says so', async () => {
  await renderApp(createPhone(server), { account: await createTestAccount(server) });
  await userEvent.press(await screen.findByRole('tab', { name: 'More' }));
  expect(await screen.findByText('Everything is up to date.')).toBeOnTheScreen();
});
