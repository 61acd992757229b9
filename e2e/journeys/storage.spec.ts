import { createTestAccount } from '@steady/dev/testing/test-account';
import { expect, test } from '../support/fixtures';

test('offline: a cached session opens with no server', async ({ server, openApp }) => {
  const account = await createTestAccount(server);
  const page = await openApp({ account, path: '/more', precacheOnLoad: true });
  await expect(page.getByText('Everything is up to date.')).toBeVisible();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();

  await expect(page.getByRole('button', { name: "Sync, You're offline." })).toBeVisible();
});

test('a second tab waits, and opens when the first one closes', async ({ server, openApp }) => {
  const firstTab = await openApp({
    account: await createTestAccount(server, { displayName: 'Robin' }),
    newProfile: true,
  });
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/more');
  await expect(secondTab.getByText('Steady is open in another tab')).toBeVisible();

  await firstTab.close();

  await expect(secondTab.getByText('Robin')).toBeVisible();
});
