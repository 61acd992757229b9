import { createTestAccount } from '@steady/dev/testing/test-account';
import { expect, readNotifications, test } from '../support/fixtures';
import { buildDailyMedicationEdit, buildDailyRoutineEdits } from '../support/reminder-edits';
import { tapNotification } from '../support/tap-notification';

test('check 8: with the language set to Spanish, a reminder is in Spanish', async ({
  server,
  openApp,
  advanceTimeTo,
}) => {
  const account = await createTestAccount(server);
  await account.writeEdits([buildDailyMedicationEdit(['08:00'])]);
  const page = await openApp({ account, path: '/settings/appearance' });

  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('button', { name: 'Atrás' }).click();
  await expect(page.getByText('Examplol')).toBeVisible();
  await advanceTimeTo('2027-06-10T08:00:05+02:00');

  await expect
    .poll(() => readNotifications(page))
    .toEqual([
      {
        title: 'Medicación',
        body: 'Tienes una dosis programada (8:00). Abre Steady para revisarla.',
      },
    ]);
});

test('a tap on a reminder opens that step', async ({ server, openApp, advanceTimeTo }) => {
  const account = await createTestAccount(server);
  await account.writeEdits(buildDailyRoutineEdits({ Shower: '08:00', Breakfast: '08:30' }));
  const page = await openApp({ account });
  await expect(page.getByText('Breakfast').first()).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await advanceTimeTo('2027-06-10T08:30:05+02:00');

  await tapNotification(page, 'Breakfast');

  await expect(page.getByRole('heading', { name: /step 2 of 2/ })).toBeVisible();
});

test('without the permission, Today says that reminders are off', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  await account.writeEdits([buildDailyMedicationEdit(['08:00'])]);
  const page = await openApp({ account, permissions: [] });
  await expect(page.getByText('Reminders are off')).toBeVisible();

  await page.context().grantPermissions(['notifications']);
  await page.getByRole('button', { name: /Check again|Allow notifications/ }).click();

  await expect(page.getByText('Reminders are off')).toBeHidden();
});
