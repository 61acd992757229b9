import { seedHistory } from '@steady/dev/demo/seed-history';
import { createTestAccount } from '@steady/dev/testing/test-account';
import { chooseFile } from '../support/choose-file';
import { expect, goOffline, test } from '../support/fixtures';

const pickExportFile = (page, file) => chooseFile(page, 'Choose an export file', file);

test('offline: an export downloads, and restores into a new account', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server, { displayName: 'Robin' });
  await seedHistory(server.context, account.id, { dayCount: 3, seed: 1 });
  await account.writeEdits([
    {
      entity: 'crisisContact',
      id: 'contact',
      data: { name: 'Tía Inés', phone: '600 123 456', order: 9 },
    },
  ]);
  const oldPage = await openApp({ account, path: '/settings/data' });
  await goOffline(oldPage);
  const download = oldPage.waitForEvent('download');
  await oldPage.getByRole('button', { name: 'Export my data' }).click();
  expect((await download).suggestedFilename()).toBe('steady-2027-06-10.zip');

  const page = await openApp({ account: await createTestAccount(server), path: '/settings/data' });
  await pickExportFile(page, {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('hi'),
  });
  await expect(page.getByText('“notes.txt” is not a Steady export.')).toBeVisible();
  await pickExportFile(page, await (await download).path());
  await expect(page.getByText(/records of Robin will be added to Sam/)).toBeVisible();
  await page.getByRole('button', { name: 'Restore records' }).click();
  await expect(page.getByText('The records are restored.')).toBeVisible();

  await page.getByRole('button', { name: 'Get help' }).click();
  await expect(page.getByText('Tía Inés')).toBeVisible();
});
