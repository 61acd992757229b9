import { act, screen } from '@testing-library/react-native';
import { createTestAccount } from '../testing/test-account';
import { TEST_PASSWORD } from '../testing/test-password';
import {
  createPhone,
  fillField,
  findButton,
  pressButton,
  pressControl,
  renderApp,
} from './phone-app';
import { server } from './server';

test('a signed-in phone syncs and says so', async () => {
  await renderApp(createPhone(), { account: await createTestAccount(server) });
  await pressControl('tab', 'More');
  expect(await screen.findByText('Everything is up to date.')).toBeOnTheScreen();
});

describe('after the session expires', () => {
  async function openSignInForm() {
    const account = await createTestAccount(server);
    const phone = createPhone();
    const { sync, callApi } = await renderApp(phone, { account, path: '/sync' });
    await callApi('signOut', {});
    await act(sync.syncNow);
    await pressButton('Sign in again');
    await screen.findByLabelText('Password');
    return { account, phone, sync };
  }

  test('signing in again resumes sync', async () => {
    const { account } = await openSignInForm();

    await fillField('Email', account.email);
    await fillField('Password', TEST_PASSWORD);
    await pressButton('Sign in');

    await pressControl('tab', 'More');
    expect(await findButton('Sync, Everything is up to date.')).toBeOnTheScreen();
  });

  test('the sign-in form stays open when the connection drops', async () => {
    const { phone, sync } = await openSignInForm();

    phone.network.setOffline(true);
    await act(sync.syncNow);

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});
