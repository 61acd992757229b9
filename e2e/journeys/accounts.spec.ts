import { readEmailedCode } from '@steady/dev/testing/emailed-code';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { sessionsTable } from '@steady/server/accounts/tables';
import { reloadApp } from '../support/app-activity';
import { expect, goOffline, signIn, test } from '../support/fixtures';

const findButton = (page, name) => page.getByRole('button', { name, exact: true });

test('setup follows the device language and applies each choice at once', async ({ openApp }) => {
  const page = await openApp({ locale: 'es-MX' });
  await findButton(page, 'Crear cuenta').click();
  await page.getByRole('textbox', { name: 'Nombre' }).fill('Ana');
  await page.getByRole('textbox', { name: 'Correo' }).fill('ana');
  await page.getByRole('textbox', { name: 'Contraseña' }).fill('ciruela tetera ventana');
  await findButton(page, 'Crear cuenta').click();
  await expect(page.getByText('Escribe un correo, como')).toBeVisible();
  await page.getByRole('textbox', { name: 'Correo' }).fill(' Ana@Example.org ');
  await findButton(page, 'Crear cuenta').click();

  await page.getByRole('radio', { name: 'Apoyo a alguien' }).click();
  await findButton(page, 'Siguiente').click();
  await page.getByRole('radio', { name: 'Oscuro' }).click();
  await page.getByRole('radio', { name: 'Máximo' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByText('Text size')).toHaveCSS('font-size', '32px');
  await expect(page.getByText('Text size')).toHaveCSS('color', 'rgb(189, 199, 195)');

  await findButton(page, 'Next').click();
  await page.getByRole('switch', { name: 'Reduce motion' }).click();
  await expect(page.getByText('Things stay still')).toBeVisible();
  await findButton(page, 'Next').click();
  await findButton(page, 'Finish setup').click();
  await expect(page.getByRole('tab', { name: 'Circle', selected: true })).toBeVisible();
});

test('a forgotten password is reset with an emailed code', async ({ server, openApp }) => {
  const { email } = await createTestAccount(server);
  const page = await openApp({ path: '/sign-in' });
  await findButton(page, 'I forgot my password').click();
  await page.getByText('We will email you a code').waitFor();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await findButton(page, 'Email me a code').click();
  await page.getByRole('textbox', { name: 'New password' }).fill('orchard lantern seven');
  await page.getByRole('textbox', { name: 'Code' }).fill(await readEmailedCode(server, email));
  await findButton(page, 'Save password').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('the address is confirmed with an emailed code', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/settings/account' });
  await findButton(page, 'Email me a code').click();
  await page.getByText('We sent you a code').waitFor();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await readEmailedCode(server, account.email));
  await findButton(page, 'Check my address').click();
  await expect(page.getByText('Your email address is confirmed')).toBeVisible();
});

test('signing out with an unsent edit says so first', async ({ server, openApp }) => {
  const page = await openApp({ account: await createTestAccount(server), path: '/settings' });
  await goOffline(page);
  await findButton(page, 'Name, Sam').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Samuel');
  await findButton(page, 'Save name').click();
  await findButton(page, 'Sign out').click();
  await expect(page.getByText('1 change is saved on this device only.')).toBeVisible();
  await findButton(page, 'Sign out and lose changes').click();
  await expect(findButton(page, 'Create account')).toBeVisible();
});

test('an expired session keeps the app open and offers to sign in again', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account });
  await server.store.remove(sessionsTable, { accountId: account.id });
  await reloadApp(page, '/sync');
  await findButton(page, 'Sign in again').click();
  await signIn(page, account);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(findButton(page, 'Sync, Everything is up to date.')).toBeVisible();
});

test('deleting the account clears its other device', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  const tablet = await openApp({ account });
  const phone = await openApp({ account, path: '/settings/delete-account' });
  await phone.getByRole('textbox', { name: 'Password' }).fill(account.credentials.password);
  await findButton(phone, 'Delete my account').click();
  await expect(findButton(phone, 'Create account')).toBeVisible();
  await expect(findButton(tablet, 'Create account')).toBeVisible();
});
