import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createTestAccount } from '../testing/test-account';
import { TEST_PASSWORD } from '../testing/test-password';
import {
  createPhone,
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
} from './phone-app';
import { server } from './server';

const getFontSize = ({ props }) => StyleSheet.flatten(props.style).fontSize;

test('setup follows the device language and applies each choice at once', async () => {
  const phone = createPhone();
  phone.system.settings.languageTags = ['es-MX'];
  await renderApp(phone);
  await pressButton('Crear cuenta');
  await fillField('Nombre', 'Ana');
  await fillField('Correo', ' Ana@Example.org ');
  await fillField('Contraseña', 'ciruela tetera ventana');
  await pressButton('Crear cuenta');

  await pressControl('radio', /^Apoyo a alguien/);
  await pressButton('Siguiente');
  const initialFontSize = getFontSize(await screen.findByText(/^Tamaño de/));
  await pressControl('radio', 'Oscuro');
  await pressControl('radio', 'Máximo');
  await pressControl('radio', 'English');
  expect(await screen.findByText('Text size')).toHaveStyle({ color: '#BDC7C3' });
  expect(getFontSize(screen.getByText('Text size'))).toBeGreaterThan(initialFontSize);

  await pressButton('Next');
  await pressControl('switch', 'Reduce motion');
  await screen.findByText(/^Things stay still/);
  await pressButton('Next');
  await pressButton('Finish setup');
  expect(await screen.findByRole('tab', { name: 'Circle' })).toBeSelected();
});

test('an incomplete email address gets a message at sign-up', async () => {
  await renderApp(createPhone(), { path: '/sign-up' });
  await fillField('Name', 'Ana');
  await fillField('Email', 'ana');
  await fillField('Password', 'orchard lantern seven');

  await pressButton('Create account');

  expect(await screen.findByText(/^Type an email address, like/)).toBeOnTheScreen();
});

test('a forgotten password is reset with an emailed code', async () => {
  const { email } = await createTestAccount(server);
  await renderApp(createPhone(), { path: '/sign-in' });
  await pressButton('I forgot my password');
  await screen.findByText(/^We will email you a code/);
  await fillField('Email', email);
  await pressButton('Email me a code');

  await fillField('New password', 'orchard lantern seven');
  await fillField(/^Code/, await server.readEmailedCode(email));
  await pressButton('Save password');

  expect(await findHeading('Today')).toBeOnTheScreen();
});

test('the address is confirmed with an emailed code', async () => {
  const account = await createTestAccount(server);
  await renderApp(createPhone(), { account, path: '/settings/account' });
  await pressButton('Email me a code');
  await screen.findByText(/^We sent you a code/);

  await fillField(/^Code/, await server.readEmailedCode(account.email));
  await pressButton('Check my address');

  expect(await screen.findByText(/^Your email address is confirmed/)).toBeOnTheScreen();
});

test('signing out with an unsent edit says so first', async () => {
  const phone = await renderSignedInApp({ path: '/settings' });
  phone.network.setOffline(true);
  await pressButton('Name, Sam');
  await fillField('Name', 'Samuel');
  await pressButton('Save name');
  await findButton('Name, Samuel');

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change is saved on this device only/)).toBeOnTheScreen();
  await pressButton('Sign out and lose changes');
  expect(await findButton('Create account')).toBeOnTheScreen();
});

test('deleting the account signs this device out', async () => {
  await renderSignedInApp({ path: '/settings/delete-account' });
  await fillField('Password', TEST_PASSWORD);

  await pressButton('Delete my account');

  expect(await findButton('Create account')).toBeOnTheScreen();
});

test('deleting the account on another device signs this one out', async () => {
  const account = await createTestAccount(server);
  await renderApp(createPhone(), { account });
  await findHeading('Today');

  await account.callApi('deleteAccount', { password: TEST_PASSWORD });

  expect(await findButton('Create account')).toBeOnTheScreen();
});
