import { buildRoutineEdits, MORNING } from '@steady/dev/testing/routine-edits';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { waitForAppIdle } from '../support/app-activity';
import { expect, test } from '../support/fixtures';

const STORAGE_NOTICE = /^Your saved data did not open/;

/** Closes the app's database, then sends a DevTools command about the app's origin. */
async function sendStorageCommand(page, method, parameters) {
  const { origin } = new URL(page.url());
  await page.goto('/api/health');
  const session = await page.context().newCDPSession(page);
  await session.send(method, { origin, ...parameters });
}

const evictDatabase = (page) =>
  sendStorageCommand(page, 'Storage.clearDataForOrigin', { storageTypes: 'file_systems' });

/** Runs in the page. These calls fail in the same way when a browser blocks site data. */
function refuseStorage() {
  if (location.href === 'about:blank') return;
  const error = new DOMException('Access is denied', 'SecurityError');
  navigator.locks.request = () => Promise.reject(error);
  Object.defineProperty(window, 'localStorage', {
    get() {
      throw error;
    },
  });
}

test('Calm, Cards and Get help open in a browser that refuses storage', async ({ openApp }) => {
  const page = await openApp({ path: '/calm', initScript: refuseStorage });

  await expect(page.getByText(STORAGE_NOTICE)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Paced breathing/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Cards' }).click();
  await expect(page.getByRole('button', { name: 'I need a break' })).toBeVisible();
  await page.getByRole('button', { name: 'Get help' }).click();
  await expect(page.getByRole('heading', { name: 'Get help' })).toBeVisible();
});

test('with no storage quota for a database, an alert pressed offline goes after reconnection', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  await insertCareLink(server, account, await createTestAccount(server), ['crisisAlerts']);
  const page = await openApp({ account, newProfile: true });
  await evictDatabase(page);
  await sendStorageCommand(page, 'Storage.overrideQuotaForOrigin', { quotaSize: 1 });
  await page.goto('/crisis');
  await expect(page.getByText(STORAGE_NOTICE)).toBeVisible();
  await expect(page.getByText(/^It goes to/)).toBeVisible();

  await waitForAppIdle(page);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Alert my caregivers' }).click();
  await expect(page.getByText(/^This device could not save the alert/)).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('Your alert is sent')).toBeVisible();
});

test('an evicted database is reported, and fills again from the account', async ({
  server,
  openApp,
}) => {
  const account = await createTestAccount(server);
  await account.writeEdits(buildRoutineEdits(MORNING));
  const page = await openApp({ account });

  await evictDatabase(page);
  await page.goto('/');

  await expect(page.getByText(/^Your data is no longer on this device/)).toBeVisible();
  await expect(page.getByText('Get dressed').first()).toBeVisible();
});
