import { createTestAccount } from '@steady/dev/testing/test-account';
import { reloadApp } from '../support/app-activity';
import { expect, test } from '../support/fixtures';

test('offline: with no account, the emergency number follows the confirmed country or an override', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/crisis', offline: true });
  await expect(page.getByText('Spain: are you there now?')).toBeVisible();

  await page.getByRole('button', { name: 'Another country' }).click();
  await page.getByRole('radio', { name: /^Australia/ }).click();
  await expect(page.getByRole('button', { name: 'Call emergency: 000' })).toBeVisible();
  await expect(page.getByText('0477 13 11 14')).toBeVisible();

  await page.getByRole('button', { name: /^Country and emergency number/ }).click();
  await page.getByRole('button', { name: 'Type another number' }).click();
  await page.getByRole('textbox', { name: 'Emergency number' }).fill('106');
  await page.getByRole('button', { name: 'Save number' }).click();
  await expect(page.getByRole('button', { name: 'Call emergency: 106' })).toBeVisible();
});

test('offline: a new plan and contact are on Crisis after a cold start', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/crisis', offline: true });
  await page.getByRole('button', { name: 'Write my plan' }).click();
  await page.getByRole('textbox', { name: 'Steps 1' }).fill('Put on my headphones');
  await page.getByRole('button', { name: 'Add: Steps' }).click();
  await page.getByRole('textbox', { name: 'My warning signs 1' }).fill('Words get hard');
  await page.getByRole('button', { name: 'Save plan' }).click();
  await page.getByRole('button', { name: 'Add a contact' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mum');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('ask Dad');
  await page.getByRole('button', { name: 'Save contact' }).click();
  await expect(page.getByText('Type one phone number, in digits.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('07700 900123');
  await page.getByRole('button', { name: 'Save contact' }).click();
  await page.getByRole('button', { name: 'Text: Mum' }).waitFor();

  await reloadApp(page);

  await expect(page.getByText('Put on my headphones')).toBeVisible();
  await expect(page.getByText('07700 900123')).toBeVisible();
  await page.getByRole('button', { name: 'Show the whole plan' }).click();
  await expect(page.getByText('Words get hard')).toBeVisible();
});

test('offline: About me shows a diagnosis only once the user picks it', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/about-me', offline: true });
  await page.getByRole('button', { name: 'Edit details' }).click();
  await page.getByRole('textbox', { name: 'How I communicate' }).fill('Please write it down');
  await page.getByRole('textbox', { name: 'Diagnoses' }).fill('Epilepsy');
  await page.getByRole('button', { name: 'Save details' }).click();
  await expect(page.getByRole('heading', { name: 'How I communicate' })).toBeVisible();
  await expect(page.getByText('Epilepsy')).toBeHidden();

  await page.getByRole('button', { name: 'Choose what to show' }).click();
  await page.getByRole('checkbox', { name: 'Diagnoses' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByText('Epilepsy')).toBeVisible();
});
